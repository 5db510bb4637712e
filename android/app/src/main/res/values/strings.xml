<resources>
    <string name="app_name">Coating Report</string>
</resources>
