<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="accessibility_service_summary">आपके चुने हुए ऐप को ब्लॉक, सीमित या रीडायरेक्ट करती है</string>
    <string name="accessibility_service_description">Plainfeed इस सेवा से देखता है कि कौन-सा ऐप खुला है, ताकि आपके चुने हुए ऐप को ब्लॉक, सीमित या रीडायरेक्ट कर सके और उनमें बिताया आपका समय गिन सके। यह सिर्फ़ Instagram, YouTube और आपके चुने हुए ऐप के नाम सेव करता है, किसी और ऐप के नहीं।\n\nयह आपकी स्क्रीन या आपका टाइप किया हुआ नहीं पढ़ सकता। Android ऐप के नाम के साथ विंडो का शीर्षक या किसी डायलॉग के शब्द जोड़ सकता है; Plainfeed उन्हें बिना पढ़े हटा देता है। इस सेवा से कुछ भी आपके फ़ोन से बाहर नहीं जाता।</string>

    <string name="overlay_blocked_reason">ब्लॉक है</string>
    <string name="overlay_blocked_detail">आपने Plainfeed में इस ऐप को ब्लॉक किया है।</string>
    <string name="overlay_schedule_reason">आपके शेड्यूल “%1$s” की वजह से ब्लॉक है</string>
    <plurals name="overlay_limit_reason">
        <item quantity="one">%1$d मिनट की रोज़ की सीमा पूरी हुई</item>
        <item quantity="other">%1$d मिनट की रोज़ की सीमा पूरी हुई</item>
    </plurals>
    <plurals name="overlay_shared_limit_reason">
        <item quantity="one">%2$d मिनट की साझा सीमा “%1$s” पूरी हुई</item>
        <item quantity="other">%2$d मिनट की साझा सीमा “%1$s” पूरी हुई</item>
    </plurals>

    <string name="overlay_app_end_time">यह ब्लॉक %1$s पर खत्म होगा।</string>
    <string name="overlay_app_end_weekday">यह ब्लॉक %1$s को %2$s पर खत्म होगा।</string>
    <string name="overlay_app_end_never">आपके शेड्यूल पूरे हफ़्ते लागू हैं। आप इन्हें Plainfeed में बदल सकते हैं।</string>
    <string name="overlay_tab_end_time">यह ऐप Plainfeed के वीडियो टैब पर रीडायरेक्ट होता है, जो %1$s तक बंद है।</string>
    <string name="overlay_tab_end_weekday">यह ऐप Plainfeed के वीडियो टैब पर रीडायरेक्ट होता है, जो %1$s को %2$s तक बंद है।</string>
    <string name="overlay_tab_end_never">यह ऐप Plainfeed के वीडियो टैब पर रीडायरेक्ट होता है, जिसे आपके शेड्यूल पूरे हफ़्ते बंद रखते हैं।</string>

    <string name="overlay_handoff_reason">फ़िल्टर वाला वर्शन खुल रहा है</string>
    <string name="overlay_handoff_messages_reason">आपके मैसेज खुल रहे हैं</string>
    <string name="overlay_handoff_detail">कुछ न हो, तो नीचे दिया बटन दबाएँ।</string>
    <string name="overlay_permission_hint">शायद आपका फ़ोन Plainfeed को खुलने से रोक रहा है। Xiaomi, Redmi और POCO फ़ोन पर Plainfeed की “ऐप की जानकारी” खोलें, फिर “अन्य अनुमतियाँ” में “बैकग्राउंड में चलते समय पॉप-अप विंडो दिखाएँ” की अनुमति दें।</string>
    <string name="overlay_open_filtered_version">फ़िल्टर वाला वर्शन खोलें</string>
    <string name="overlay_open_messages">मैसेज खोलें</string>
    <string name="overlay_go_home">होम स्क्रीन पर जाएँ</string>

    <plurals name="exemption_warning">
        <item quantity="one">%1$s की छूट %2$d सेकंड में खत्म होगी।</item>
        <item quantity="other">%1$s की छूट %2$d सेकंड में खत्म होगी।</item>
    </plurals>

    <string name="service_notification_channel">ब्लॉकिंग की स्थिति</string>
    <string name="service_notification_title">ब्लॉकिंग रुक गई है</string>
    <string name="service_notification_text">Plainfeed की सुलभता सेवा नहीं चल रही, इसलिए दूसरे ऐप पर आपके नियम लागू नहीं हैं। इसे फिर चालू करने के लिए टैप करें।</string>

    <string name="shortcut_messages">मैसेज</string>
    <string name="shortcut_video_search">YouTube पर खोजें</string>
</resources>
