<resources>
    <string name="app_name">Fleet Field</string>
</resources>
