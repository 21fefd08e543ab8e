<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#F5F6F8</color>
    <color name="ic_launcher_background">#1F5BD8</color>
</resources>
