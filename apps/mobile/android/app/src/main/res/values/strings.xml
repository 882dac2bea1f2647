<resources>
    <string name="app_name">Drone Crop Mapping</string>
    <string name="upload_channel_name">Photo uploads</string>
</resources>
