<resources>
    <string name="app_name">Kithmap</string>
</resources>
