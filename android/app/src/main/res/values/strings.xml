<resources>
    <string name="app_name">Red Pencil</string>
</resources>
