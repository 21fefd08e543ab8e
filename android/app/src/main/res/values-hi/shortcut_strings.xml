<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_messages">मैसेज</string>
    <string name="shortcut_video_search">YouTube पर खोजें</string>
</resources>
