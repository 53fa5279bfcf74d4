<resources>
    <string name="app_name">Drone Wallet</string>
</resources>
