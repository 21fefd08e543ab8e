<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#0C0D10</color>
</resources>
