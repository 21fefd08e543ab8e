<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of design/icons/app-icon.svg, without the launcher icon's margin. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M11,4h17a12,12 0 0 1 0,24h-17a2.5,2.5 0 0 1 -2.5,-2.5v-19a2.5,2.5 0 0 1 2.5,-2.5z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M11,31h11a2.5,2.5 0 0 1 0,5h-11a2.5,2.5 0 0 1 0,-5z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M11,39h5a2.5,2.5 0 0 1 0,5h-5a2.5,2.5 0 0 1 0,-5z" />
</vector>
