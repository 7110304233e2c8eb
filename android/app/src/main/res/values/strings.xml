<resources>
    <string name="app_name">Kinoply</string>
</resources>
