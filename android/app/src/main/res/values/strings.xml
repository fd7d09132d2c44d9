<resources>
    <string name="app_name">Afterdial</string>
    <string name="caller_id_channel">Caller ID</string>
    <string name="incoming_call">Incoming call</string>
</resources>
