<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Plainfeed</string>

    <string name="accessibility_service_summary">Blocks, limits or hands off the apps you choose</string>
    <string name="accessibility_service_description">Plainfeed uses this service to see which app is open, so it can block, limit or hand off the apps you choose and count your time in them. It stores the names of Instagram, YouTube and the apps you choose, and of no other app.\n\nIt cannot read your screen or what you type. Android may attach a window title or the wording of a dialog to the name of the app; Plainfeed discards it unread. Nothing from this service leaves your phone.</string>

    <string name="overlay_blocked_reason">Blocked</string>
    <string name="overlay_blocked_detail">You chose to block this app in Plainfeed.</string>
    <!-- %1$s is the name that the user gave the schedule. -->
    <string name="overlay_schedule_reason">Blocked by your schedule “%1$s”</string>
    <plurals name="overlay_limit_reason">
        <item quantity="one">Daily limit of %1$d min reached</item>
        <item quantity="other">Daily limit of %1$d min reached</item>
    </plurals>
    <!-- %1$s is the name that the user gave the shared limit. -->
    <plurals name="overlay_shared_limit_reason">
        <item quantity="one">Shared limit “%1$s” of %2$d min reached</item>
        <item quantity="other">Shared limit “%1$s” of %2$d min reached</item>
    </plurals>

    <!-- In the next six, a single placeholder is a time such as 07:00. Two are a weekday and a time. -->
    <string name="overlay_app_end_time">This block ends at %1$s.</string>
    <string name="overlay_app_end_weekday">This block ends on %1$s at %2$s.</string>
    <string name="overlay_app_end_never">Your schedules cover the whole week. You can change them in Plainfeed.</string>
    <string name="overlay_tab_end_time">This app hands off to Plainfeed’s Video tab, which is closed until %1$s.</string>
    <string name="overlay_tab_end_weekday">This app hands off to Plainfeed’s Video tab, which is closed until %1$s at %2$s.</string>
    <string name="overlay_tab_end_never">This app hands off to Plainfeed’s Video tab, which your schedules close for the whole week.</string>

    <string name="overlay_handoff_reason">Opening the filtered version</string>
    <string name="overlay_handoff_messages_reason">Opening your messages</string>
    <string name="overlay_handoff_detail">If nothing happens, use the button below.</string>
    <string name="overlay_permission_hint">Your phone may be stopping Plainfeed from opening. On Xiaomi, Redmi and POCO phones, open Plainfeed’s App info, then “Other permissions”, and allow “Display pop-up windows while running in the background”.</string>
    <string name="overlay_open_filtered_version">Open filtered version</string>
    <string name="overlay_open_messages">Open messages</string>
    <string name="overlay_go_home">Go home</string>

    <!-- %1$s is the name of an app. -->
    <plurals name="exemption_warning">
        <item quantity="one">Your unlock of %1$s ends in %2$d second.</item>
        <item quantity="other">Your unlock of %1$s ends in %2$d seconds.</item>
    </plurals>

    <string name="service_notification_channel">Blocking status</string>
    <string name="service_notification_title">Blocking has stopped</string>
    <string name="service_notification_text">Plainfeed’s accessibility service is not running, so your rules for other apps do not apply. Tap to turn it back on.</string>

    <string name="shortcut_messages">Messages</string>
    <string name="shortcut_video_search">Search YouTube</string>
</resources>
