<resources>
    <color name="launch_background">#0C0B10</color>
    <color name="brand">#B79BFF</color>
</resources>
