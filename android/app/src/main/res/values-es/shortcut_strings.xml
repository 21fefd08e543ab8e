<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_messages">Mensajes</string>
    <string name="shortcut_video_search">Buscar en YouTube</string>
</resources>
