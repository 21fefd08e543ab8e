<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Plainfeed</string>

    <string name="accessibility_service_summary">Blocks, limits or hands off the apps you choose</string>
    <string name="accessibility_service_description">Plainfeed uses this service to see which app is open, so it can block, limit or hand off Instagram and YouTube and count your time in them.\n\nIt cannot read your screen or what you type. Android may attach a window title or the wording of a dialog to the name of the app; Plainfeed discards it unread. Nothing from this service leaves your phone.</string>

    <string name="overlay_blocked_reason">Blocked</string>
    <string name="overlay_blocked_detail">You chose to block this app in Plainfeed.</string>
    <string name="overlay_limit_reason">Daily limit of %1$d min reached</string>
    <string name="overlay_limit_detail">Your limit resets at midnight.</string>
    <string name="overlay_handoff_reason">Opening the filtered version</string>
    <string name="overlay_handoff_detail">If nothing happens, use the button below.</string>
    <string name="overlay_open_viewer">Open filtered version</string>
    <string name="overlay_go_home">Go home</string>
</resources>
