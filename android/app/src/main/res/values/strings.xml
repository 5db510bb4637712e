<resources>
    <string name="app_name">VehicleCoatingReport</string>
</resources>
