<resources>
    <color name="launch_background">#F6F5FA</color>
    <color name="brand">#5B21E6</color>
</resources>
