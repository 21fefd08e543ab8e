<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="overlay_padding_vertical">20dp</dimen>
</resources>
