<resources>
    <color name="logo_background">#14402F</color>
    <color name="logo_foreground">#C9F25C</color>
    <color name="app_background">#F5F6F1</color>
    <color name="app_primary">#14402F</color>
</resources>
