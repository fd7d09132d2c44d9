<resources>
    <string name="app_name">Afterdial</string>
</resources>
