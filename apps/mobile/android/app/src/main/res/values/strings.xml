<resources>
    <string name="app_name">Spinehound</string>
</resources>
