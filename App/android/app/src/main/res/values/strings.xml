<resources>
    <string name="app_name">Unbolt</string>
</resources>
