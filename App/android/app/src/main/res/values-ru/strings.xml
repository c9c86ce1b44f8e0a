<resources>
    <string name="widget_name">Итоги дня</string>
    <string name="widget_description">Выручка, сделки и новые товары за сегодня</string>
</resources>
