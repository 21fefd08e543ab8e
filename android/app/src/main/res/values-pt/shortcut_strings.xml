<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_messages">Mensagens</string>
    <string name="shortcut_video_search">Pesquisar no YouTube</string>
</resources>
