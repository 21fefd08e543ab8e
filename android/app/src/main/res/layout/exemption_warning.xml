<?xml version="1.0" encoding="utf-8"?>
<!-- OverlayView.kt sets the colours. The top padding clears the status bar of an edge-to-edge window. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:paddingHorizontal="16dp"
    android:paddingTop="@dimen/overlay_padding_vertical">

    <TextView
        android:id="@+id/exemption_warning_text"
        style="@style/OverlayText"
        android:layout_width="wrap_content"
        android:layout_gravity="center_horizontal"
        android:fontFamily="@font/inter_semibold"
        android:paddingHorizontal="16dp"
        android:paddingVertical="12dp"
        android:textSize="15sp" />
</FrameLayout>
