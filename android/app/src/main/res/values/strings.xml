<resources>
    <string name="app_name">Fly Tying</string>
</resources>
