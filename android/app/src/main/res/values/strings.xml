<resources>
    <string name="app_name">FlyTyingTracker</string>
</resources>
