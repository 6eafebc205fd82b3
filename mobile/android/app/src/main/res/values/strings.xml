<resources>
    <string name="app_name">Sports Team Booking</string>
</resources>
