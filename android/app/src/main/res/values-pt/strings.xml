<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Bloqueia, limita ou redireciona os apps que você escolher</string>
    <string name="accessibility_service_description">O Plainfeed usa este serviço para ver qual app está aberto e, assim, bloquear, limitar ou redirecionar os apps que você escolher e contar seu tempo neles. Ele guarda os nomes do Instagram, do YouTube e dos apps que você escolher, e de nenhum outro.\n\nEle não lê sua tela nem o que você digita. O Android pode anexar ao nome do app o título de uma janela ou o texto de uma caixa de diálogo; o Plainfeed descarta isso sem ler. Nada deste serviço sai do seu celular.</string>

    <string name="overlay_blocked_reason">Bloqueado</string>
    <string name="overlay_blocked_detail">Você escolheu bloquear este app no Plainfeed.</string>
    <string name="overlay_schedule_reason">Bloqueado pelo seu horário “%1$s”</string>
    <plurals name="overlay_limit_reason">
        <item quantity="one">Limite diário de %1$d min atingido</item>
        <item quantity="many">Limite diário de %1$d min atingido</item>
        <item quantity="other">Limite diário de %1$d min atingido</item>
    </plurals>
    <plurals name="overlay_shared_limit_reason">
        <item quantity="one">Limite compartilhado “%1$s” de %2$d min atingido</item>
        <item quantity="many">Limite compartilhado “%1$s” de %2$d min atingido</item>
        <item quantity="other">Limite compartilhado “%1$s” de %2$d min atingido</item>
    </plurals>

    <string name="overlay_app_end_time">Este bloqueio vai até %1$s.</string>
    <string name="overlay_app_end_weekday">Este bloqueio vai até %1$s, %2$s.</string>
    <string name="overlay_app_end_never">Seus horários cobrem a semana inteira. Você pode alterá-los no Plainfeed.</string>
    <string name="overlay_tab_end_time">Este app redireciona para a aba Vídeo do Plainfeed, que está fechada até %1$s.</string>
    <string name="overlay_tab_end_weekday">Este app redireciona para a aba Vídeo do Plainfeed, que está fechada até %1$s, %2$s.</string>
    <string name="overlay_tab_end_never">Este app redireciona para a aba Vídeo do Plainfeed, que seus horários fecham a semana inteira.</string>

    <string name="overlay_handoff_reason">Abrindo a versão filtrada</string>
    <string name="overlay_handoff_messages_reason">Abrindo suas mensagens</string>
    <string name="overlay_handoff_detail">Se nada acontecer, use o botão abaixo.</string>
    <string name="overlay_permission_hint">Seu celular pode estar impedindo o Plainfeed de abrir. Em celulares Xiaomi, Redmi e POCO, abra as informações do app Plainfeed, depois “Outras permissões”, e permita “Mostrar janelas pop-up enquanto estiver em segundo plano”.</string>
    <string name="overlay_open_filtered_version">Abrir versão filtrada</string>
    <string name="overlay_open_messages">Abrir mensagens</string>
    <string name="overlay_go_home">Ir para a tela inicial</string>

    <plurals name="exemption_warning">
        <item quantity="one">A liberação do app %1$s termina em %2$d segundo.</item>
        <item quantity="many">A liberação do app %1$s termina em %2$d segundos.</item>
        <item quantity="other">A liberação do app %1$s termina em %2$d segundos.</item>
    </plurals>

    <string name="service_notification_channel">Status do bloqueio</string>
    <string name="service_notification_title">O bloqueio parou</string>
    <string name="service_notification_text">O serviço de acessibilidade do Plainfeed está parado, então suas regras para outros apps não estão valendo. Toque para reativar.</string>

    <string name="shortcut_messages">Mensagens</string>
    <string name="shortcut_video_search">Pesquisar no YouTube</string>
</resources>
