<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Blockiert und begrenzt Apps deiner Wahl oder leitet sie um</string>
    <string name="accessibility_service_description">Plainfeed erkennt mit diesem Dienst, welche App geöffnet ist, um Apps deiner Wahl zu blockieren, zu begrenzen oder umzuleiten und deine Zeit darin zu messen. Es speichert nur die Namen von Instagram, YouTube und den Apps deiner Wahl.\n\nEs kann weder deinen Bildschirm noch deine Eingaben lesen. Android kann dem Namen der App einen Fenstertitel oder den Wortlaut eines Dialogs anhängen; Plainfeed verwirft ihn ungelesen. Nichts aus diesem Dienst verlässt dein Handy.</string>

    <string name="overlay_blocked_reason">Blockiert</string>
    <string name="overlay_blocked_detail">Du hast diese App in Plainfeed blockiert.</string>
    <string name="overlay_schedule_reason">Blockiert durch deinen Zeitplan „%1$s“</string>
    <plurals name="overlay_limit_reason">
        <item quantity="one">Tageslimit von %1$d Min. erreicht</item>
        <item quantity="other">Tageslimit von %1$d Min. erreicht</item>
    </plurals>
    <plurals name="overlay_shared_limit_reason">
        <item quantity="one">Gemeinsames Limit „%1$s“ von %2$d Min. erreicht</item>
        <item quantity="other">Gemeinsames Limit „%1$s“ von %2$d Min. erreicht</item>
    </plurals>

    <string name="overlay_app_end_time">Die Blockierung endet um %1$s.</string>
    <string name="overlay_app_end_weekday">Die Blockierung endet am %1$s um %2$s.</string>
    <string name="overlay_app_end_never">Deine Zeitpläne decken die ganze Woche ab. Du kannst sie in Plainfeed ändern.</string>
    <string name="overlay_tab_end_time">Diese App wird zum Video-Tab von Plainfeed umgeleitet, der bis %1$s geschlossen ist.</string>
    <string name="overlay_tab_end_weekday">Diese App wird zum Video-Tab von Plainfeed umgeleitet, der bis %1$s um %2$s geschlossen ist.</string>
    <string name="overlay_tab_end_never">Diese App wird zum Video-Tab von Plainfeed umgeleitet, den deine Zeitpläne die ganze Woche schließen.</string>

    <string name="overlay_handoff_reason">Gefilterte Version wird geöffnet</string>
    <string name="overlay_handoff_messages_reason">Deine Nachrichten werden geöffnet</string>
    <string name="overlay_handoff_detail">Falls nichts passiert, tippe unten auf die Schaltfläche.</string>
    <string name="overlay_permission_hint">Dein Handy verhindert vielleicht, dass sich Plainfeed öffnet. Öffne auf Handys von Xiaomi, Redmi und POCO die App-Info von Plainfeed, dann „Andere Berechtigungen“, und erlaube „Pop-up-Fenster anzeigen, während die App im Hintergrund läuft“.</string>
    <string name="overlay_open_filtered_version">Gefilterte Version öffnen</string>
    <string name="overlay_open_messages">Nachrichten öffnen</string>
    <string name="overlay_go_home">Zum Startbildschirm</string>

    <plurals name="exemption_warning">
        <item quantity="one">Die Freigabe von %1$s endet in %2$d Sekunde.</item>
        <item quantity="other">Die Freigabe von %1$s endet in %2$d Sekunden.</item>
    </plurals>

    <string name="service_notification_channel">Blockierstatus</string>
    <string name="service_notification_title">Blockieren wurde gestoppt</string>
    <string name="service_notification_text">Die Bedienungshilfe von Plainfeed läuft nicht, daher gelten deine Regeln für andere Apps nicht. Tippe, um sie wieder einzuschalten.</string>

    <string name="shortcut_messages">Nachrichten</string>
    <string name="shortcut_video_search">YouTube-Suche</string>
</resources>
