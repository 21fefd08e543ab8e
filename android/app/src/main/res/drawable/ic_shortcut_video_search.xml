<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's "search" icon (ISC licence) on a circle. -->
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
            android:pathData="M21,21l-4.34,-4.34M3,11a8,8 0 1 0 16,0a8,8 0 1 0 -16,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
