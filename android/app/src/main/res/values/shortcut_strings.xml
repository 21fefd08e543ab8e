<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_messages">Messages</string>
    <string name="shortcut_video_search">Search YouTube</string>
</resources>
