<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_messages">Pesan</string>
    <string name="shortcut_video_search">Telusuri YouTube</string>
</resources>
