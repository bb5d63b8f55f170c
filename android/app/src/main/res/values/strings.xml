<resources>
    <string name="app_name">Shimebi</string>
</resources>
