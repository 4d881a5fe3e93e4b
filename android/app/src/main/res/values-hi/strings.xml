<?xml version="1.0" encoding="utf-8"?>
<!-- Model-translated from values/strings.xml. -->
<resources>
    <string name="watcher_channel_name">कियोस्क सुरक्षा</string>
    <string name="watcher_notification_title">कियोस्क लॉक है</string>
    <string name="watcher_notification_text">सिर्फ़ वही ऐप खुल सकते हैं जिनकी अनुमति है।</string>
    <string name="admin_description">Pinfold को अनइंस्टॉल या ज़बरदस्ती बंद होने से बचाता है। Pinfold न तो इस डिवाइस को मिटा सकता है और न ही आपका डेटा पढ़ सकता है।</string>
    <string name="admin_disable_warning">डिवाइस एडमिन के बिना Pinfold को अनइंस्टॉल या ज़बरदस्ती बंद किया जा सकता है, जिससे कियोस्क की सुरक्षा खत्म हो जाती है।</string>
</resources>
