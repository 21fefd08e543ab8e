<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Fits both orientations, because a rotation does not inflate the overlay again. -->
    <dimen name="overlay_content_width">296dp</dimen>
    <dimen name="overlay_padding_vertical">56dp</dimen>
</resources>
