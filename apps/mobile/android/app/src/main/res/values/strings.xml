<resources>
    <string name="app_name">DroneCropMapping</string>
</resources>
