<resources>
    <color name="launch_background">#000000</color>
</resources>
