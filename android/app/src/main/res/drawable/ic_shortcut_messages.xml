<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's "message-circle" icon (ISC licence) on a circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/ic_launcher_background"
        android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="M2.992,16.342a2,2 0 0 1 0.094,1.167l-1.065,3.29a1,1 0 0 0 1.236,1.168l3.413,-0.998a2,2 0 0 1 1.099,0.092a10,10 0 1 0 -4.777,-4.719"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
