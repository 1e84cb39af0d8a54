<resources>
    <string name="app_name">Resident</string>
</resources>
