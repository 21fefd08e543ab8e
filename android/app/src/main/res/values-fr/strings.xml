<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Bloque, limite ou redirige les applis de votre choix</string>
    <string name="accessibility_service_description">Plainfeed utilise ce service pour savoir quelle appli est ouverte, afin de bloquer, limiter ou rediriger les applis de votre choix et de compter le temps que vous y passez. Il enregistre les noms d’Instagram, de YouTube et des applis de votre choix, et d’aucune autre.\n\nIl ne peut lire ni votre écran ni vos saisies. Android peut joindre au nom de l’appli le titre d’une fenêtre ou le texte d’une boîte de dialogue ; Plainfeed le supprime sans le lire. Aucune donnée de ce service ne quitte votre téléphone.</string>

    <string name="overlay_blocked_reason">Bloquée</string>
    <string name="overlay_blocked_detail">Vous avez choisi de bloquer cette appli dans Plainfeed.</string>
    <string name="overlay_schedule_reason">Bloquée par votre horaire « %1$s »</string>
    <plurals name="overlay_limit_reason">
        <item quantity="one">Limite quotidienne de %1$d min atteinte</item>
        <item quantity="many">Limite quotidienne de %1$d min atteinte</item>
        <item quantity="other">Limite quotidienne de %1$d min atteinte</item>
    </plurals>
    <plurals name="overlay_shared_limit_reason">
        <item quantity="one">Limite commune « %1$s » de %2$d min atteinte</item>
        <item quantity="many">Limite commune « %1$s » de %2$d min atteinte</item>
        <item quantity="other">Limite commune « %1$s » de %2$d min atteinte</item>
    </plurals>

    <string name="overlay_app_end_time">Ce blocage prend fin à %1$s.</string>
    <string name="overlay_app_end_weekday">Ce blocage prend fin %1$s à %2$s.</string>
    <string name="overlay_app_end_never">Vos horaires couvrent toute la semaine. Vous pouvez les modifier dans Plainfeed.</string>
    <string name="overlay_tab_end_time">Cette appli redirige vers l’onglet Vidéo de Plainfeed, qui est fermé jusqu’à %1$s.</string>
    <string name="overlay_tab_end_weekday">Cette appli redirige vers l’onglet Vidéo de Plainfeed, qui est fermé jusqu’à %1$s à %2$s.</string>
    <string name="overlay_tab_end_never">Cette appli redirige vers l’onglet Vidéo de Plainfeed, que vos horaires ferment toute la semaine.</string>

    <string name="overlay_handoff_reason">Ouverture de la version filtrée</string>
    <string name="overlay_handoff_messages_reason">Ouverture de vos messages</string>
    <string name="overlay_handoff_detail">Si rien ne se passe, utilisez le bouton ci-dessous.</string>
    <string name="overlay_permission_hint">Votre téléphone empêche peut-être Plainfeed de s’ouvrir. Sur les téléphones Xiaomi, Redmi et POCO, ouvrez les infos sur l’appli Plainfeed, puis « Autres autorisations », et autorisez « Afficher des fenêtres pop-up en arrière-plan ».</string>
    <string name="overlay_open_filtered_version">Ouvrir la version filtrée</string>
    <string name="overlay_open_messages">Ouvrir les messages</string>
    <string name="overlay_go_home">Retour à l’accueil</string>

    <plurals name="exemption_warning">
        <item quantity="one">Le déblocage de l’appli %1$s prend fin dans %2$d seconde.</item>
        <item quantity="many">Le déblocage de l’appli %1$s prend fin dans %2$d secondes.</item>
        <item quantity="other">Le déblocage de l’appli %1$s prend fin dans %2$d secondes.</item>
    </plurals>

    <string name="service_notification_channel">État du blocage</string>
    <string name="service_notification_title">Le blocage s’est arrêté</string>
    <string name="service_notification_text">Le service d’accessibilité de Plainfeed est arrêté : vos règles pour les autres applis ne s’appliquent pas. Appuyez pour le réactiver.</string>

    <string name="shortcut_messages">Messages</string>
    <string name="shortcut_video_search">Recherche YouTube</string>
</resources>
