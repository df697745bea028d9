<resources>
    <string name="app_name">Quick Poll</string>
</resources>
