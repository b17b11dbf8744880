<resources>
    <string name="app_name">Sảnh</string>
</resources>
