<resources>
    <string name="app_name">Thumbshell</string>
</resources>
