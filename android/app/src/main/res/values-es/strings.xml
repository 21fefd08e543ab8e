<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Bloquea, limita o redirige las apps que elijas</string>
    <string name="accessibility_service_description">Plainfeed usa este servicio para ver qué app está abierta, y así bloquear, limitar o redirigir las apps que elijas y contar el tiempo que pasas en ellas. Guarda los nombres de Instagram, YouTube y las apps que elijas, y de ninguna otra.\n\nNo puede leer tu pantalla ni lo que escribes. Android puede adjuntar al nombre de la app el título de una ventana o el texto de un diálogo; Plainfeed lo descarta sin leerlo. Ningún dato de este servicio sale de tu teléfono.</string>

    <string name="overlay_blocked_reason">Bloqueada</string>
    <string name="overlay_blocked_detail">Elegiste bloquear esta app en Plainfeed.</string>
    <string name="overlay_schedule_reason">Bloqueada por tu horario «%1$s»</string>
    <plurals name="overlay_limit_reason">
        <item quantity="one">Límite diario de %1$d min alcanzado</item>
        <item quantity="many">Límite diario de %1$d min alcanzado</item>
        <item quantity="other">Límite diario de %1$d min alcanzado</item>
    </plurals>
    <plurals name="overlay_shared_limit_reason">
        <item quantity="one">Límite compartido «%1$s» de %2$d min alcanzado</item>
        <item quantity="many">Límite compartido «%1$s» de %2$d min alcanzado</item>
        <item quantity="other">Límite compartido «%1$s» de %2$d min alcanzado</item>
    </plurals>

    <string name="overlay_app_end_time">Fin del bloqueo: %1$s</string>
    <string name="overlay_app_end_weekday">Fin del bloqueo: %1$s, %2$s</string>
    <string name="overlay_app_end_never">Tus horarios cubren toda la semana. Puedes cambiarlos en Plainfeed.</string>
    <string name="overlay_tab_end_time">Esta app redirige a la pestaña Video de Plainfeed, que está cerrada. Vuelve a abrir: %1$s</string>
    <string name="overlay_tab_end_weekday">Esta app redirige a la pestaña Video de Plainfeed, que está cerrada. Vuelve a abrir: %1$s, %2$s</string>
    <string name="overlay_tab_end_never">Esta app redirige a la pestaña Video de Plainfeed, que tus horarios cierran toda la semana.</string>

    <string name="overlay_handoff_reason">Abriendo la versión filtrada</string>
    <string name="overlay_handoff_messages_reason">Abriendo tus mensajes</string>
    <string name="overlay_handoff_detail">Si no pasa nada, usa el botón de abajo.</string>
    <string name="overlay_permission_hint">Puede que tu teléfono impida que se abra Plainfeed. En teléfonos Xiaomi, Redmi y POCO, abre la información de la app Plainfeed, luego «Otros permisos», y permite «Mostrar ventanas emergentes mientras se ejecuta en segundo plano».</string>
    <string name="overlay_open_filtered_version">Abrir versión filtrada</string>
    <string name="overlay_open_messages">Abrir mensajes</string>
    <string name="overlay_go_home">Ir al inicio</string>

    <plurals name="exemption_warning">
        <item quantity="one">El desbloqueo de %1$s termina en %2$d segundo.</item>
        <item quantity="many">El desbloqueo de %1$s termina en %2$d segundos.</item>
        <item quantity="other">El desbloqueo de %1$s termina en %2$d segundos.</item>
    </plurals>

    <string name="service_notification_channel">Estado del bloqueo</string>
    <string name="service_notification_title">El bloqueo se detuvo</string>
    <string name="service_notification_text">El servicio de accesibilidad de Plainfeed está detenido, así que tus reglas para otras apps no se aplican. Toca para reactivarlo.</string>

    <string name="shortcut_messages">Mensajes</string>
    <string name="shortcut_video_search">Buscar en YouTube</string>
</resources>
