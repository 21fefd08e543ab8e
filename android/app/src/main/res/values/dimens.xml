<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="overlay_padding_horizontal">24dp</dimen>
    <dimen name="overlay_padding_vertical">56dp</dimen>
</resources>
