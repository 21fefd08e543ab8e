<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of design/icons/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M42,34h17a12,12 0 0 1 0,24h-17a2.5,2.5 0 0 1 -2.5,-2.5v-19a2.5,2.5 0 0 1 2.5,-2.5z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M42,61h11a2.5,2.5 0 0 1 0,5h-11a2.5,2.5 0 0 1 0,-5z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M42,69h5a2.5,2.5 0 0 1 0,5h-5a2.5,2.5 0 0 1 0,-5z" />
</vector>
