<resources>
    <string name="app_name" translatable="false">Unbolt</string>
    <string name="widget_name">Today</string>
    <string name="widget_description">Today’s revenue, deals and new items</string>
</resources>
