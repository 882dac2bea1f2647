<resources>
    <color name="app_background">#0C1411</color>
    <color name="app_primary">#C9F25C</color>
</resources>
