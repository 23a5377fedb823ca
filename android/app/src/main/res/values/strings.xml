<resources>
    <string name="app_name">Coolside</string>
</resources>
