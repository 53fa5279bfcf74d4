<resources>
    <string name="app_name">DroneWallet</string>
</resources>
