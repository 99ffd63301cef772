<resources>
    <string name="app_name">Creator Inbox</string>
</resources>
