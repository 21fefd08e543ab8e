<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">Memblokir, membatasi, atau mengalihkan aplikasi pilihanmu</string>
    <string name="accessibility_service_description">Plainfeed menggunakan layanan ini untuk mengetahui aplikasi yang sedang terbuka, agar dapat memblokir, membatasi, atau mengalihkan aplikasi pilihanmu dan menghitung waktu pemakaiannya. Yang disimpan hanya nama Instagram, YouTube, dan aplikasi pilihanmu.\n\nLayanan ini tidak dapat membaca layar atau ketikanmu. Android dapat menyertakan judul jendela atau isi dialog bersama nama aplikasi; Plainfeed membuangnya tanpa membacanya. Tidak ada data dari layanan ini yang keluar dari ponselmu.</string>

    <string name="overlay_blocked_reason">Diblokir</string>
    <string name="overlay_blocked_detail">Kamu memilih memblokir aplikasi ini di Plainfeed.</string>
    <string name="overlay_schedule_reason">Diblokir oleh jadwal “%1$s”</string>
    <plurals name="overlay_limit_reason">
        <item quantity="other">Batas harian %1$d mnt tercapai</item>
    </plurals>
    <plurals name="overlay_shared_limit_reason">
        <item quantity="other">Batas gabungan “%1$s” sebanyak %2$d mnt tercapai</item>
    </plurals>

    <string name="overlay_app_end_time">Pemblokiran ini berakhir pukul %1$s.</string>
    <string name="overlay_app_end_weekday">Pemblokiran ini berakhir hari %1$s pukul %2$s.</string>
    <string name="overlay_app_end_never">Jadwalmu mencakup seminggu penuh. Kamu dapat mengubahnya di Plainfeed.</string>
    <string name="overlay_tab_end_time">Aplikasi ini dialihkan ke tab Video Plainfeed, yang ditutup sampai pukul %1$s.</string>
    <string name="overlay_tab_end_weekday">Aplikasi ini dialihkan ke tab Video Plainfeed, yang ditutup sampai hari %1$s pukul %2$s.</string>
    <string name="overlay_tab_end_never">Aplikasi ini dialihkan ke tab Video Plainfeed, yang ditutup seminggu penuh oleh jadwalmu.</string>

    <string name="overlay_handoff_reason">Membuka versi berfilter</string>
    <string name="overlay_handoff_messages_reason">Membuka pesanmu</string>
    <string name="overlay_handoff_detail">Jika tidak terjadi apa-apa, gunakan tombol di bawah.</string>
    <string name="overlay_permission_hint">Ponselmu mungkin mencegah Plainfeed terbuka. Di ponsel Xiaomi, Redmi, dan POCO, buka Info aplikasi Plainfeed, lalu “Perizinan lainnya”, dan izinkan “Tampilkan jendela pop-up saat berjalan di latar belakang”.</string>
    <string name="overlay_open_filtered_version">Buka versi berfilter</string>
    <string name="overlay_open_messages">Buka pesan</string>
    <string name="overlay_go_home">Ke layar utama</string>

    <plurals name="exemption_warning">
        <item quantity="other">%1$s diblokir lagi dalam %2$d detik.</item>
    </plurals>

    <string name="service_notification_channel">Status pemblokiran</string>
    <string name="service_notification_title">Pemblokiran berhenti</string>
    <string name="service_notification_text">Layanan aksesibilitas Plainfeed tidak berjalan, jadi aturanmu untuk aplikasi lain tidak berlaku. Ketuk untuk mengaktifkannya lagi.</string>

    <string name="shortcut_messages">Pesan</string>
    <string name="shortcut_video_search">Telusuri YouTube</string>
</resources>
