<resources>
    <string name="app_name">Tutti</string>
</resources>
