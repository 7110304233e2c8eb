<resources>
    <color name="launch_background">#FFFFFF</color>
</resources>
