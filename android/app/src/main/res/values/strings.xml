<resources>
    <string name="app_name">Readdress</string>
</resources>
