<?xml version="1.0" encoding="utf-8"?>
<!-- OverlayView.kt sets every colour. The buttons stay outside the scroll view, so that a way out is always visible. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:gravity="center_horizontal"
    android:orientation="vertical"
    android:paddingVertical="@dimen/overlay_padding_vertical">

    <ScrollView
        android:layout_width="@dimen/overlay_content_width"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:fillViewport="true">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center"
            android:orientation="vertical">

            <ImageView
                android:id="@+id/overlay_logo"
                android:layout_width="72dp"
                android:layout_height="72dp"
                android:contentDescription="@string/app_name"
                android:scaleType="center"
                android:src="@drawable/ic_launcher_foreground" />

            <TextView
                android:id="@+id/overlay_app_name"
                style="@style/OverlayText"
                android:layout_marginTop="20dp"
                android:fontFamily="@font/inter_bold"
                android:letterSpacing="-0.02"
                android:textSize="32sp" />

            <TextView
                android:id="@+id/overlay_reason"
                style="@style/OverlayText"
                android:layout_marginTop="6dp"
                android:fontFamily="@font/inter_semibold"
                android:textSize="17sp" />

            <TextView
                android:id="@+id/overlay_detail"
                style="@style/OverlayText"
                android:layout_marginTop="12dp"
                android:fontFamily="@font/inter_regular"
                android:lineSpacingMultiplier="1.2"
                android:textSize="15sp" />

            <TextView
                android:id="@+id/overlay_permission_hint"
                style="@style/OverlayText"
                android:layout_marginTop="12dp"
                android:fontFamily="@font/inter_regular"
                android:lineSpacingMultiplier="1.2"
                android:textSize="15sp" />
        </LinearLayout>
    </ScrollView>

    <Button
        android:id="@+id/overlay_open_plainfeed"
        style="@style/OverlayButton"
        android:layout_marginTop="12dp" />

    <Button
        android:id="@+id/overlay_go_home"
        style="@style/OverlayButton"
        android:layout_marginTop="12dp"
        android:text="@string/overlay_go_home" />
</LinearLayout>
