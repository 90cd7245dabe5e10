<resources>
    <string name="app_name">Corkloom</string>
</resources>
