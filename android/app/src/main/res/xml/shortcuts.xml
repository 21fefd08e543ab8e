<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_messages"
        android:shortcutId="messages"
        android:shortcutShortLabel="@string/shortcut_messages">
        <intent
            android:action="com.plainfeed.action.OPEN_MESSAGES"
            android:targetClass="com.plainfeed.links.IncomingIntentActivity"
            android:targetPackage="com.plainfeed" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_video_search"
        android:shortcutId="video_search"
        android:shortcutShortLabel="@string/shortcut_video_search">
        <intent
            android:action="com.plainfeed.action.SEARCH_VIDEOS"
            android:targetClass="com.plainfeed.links.IncomingIntentActivity"
            android:targetPackage="com.plainfeed" />
    </shortcut>
</shortcuts>
