<resources>
    <string name="app_name">RedPencil</string>
</resources>
