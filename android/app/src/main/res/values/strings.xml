<resources>
    <string name="app_name">Cyclora</string>
</resources>
