<?xml version="1.0" encoding="utf-8"?>
<!-- Model-translated from values/strings.xml. -->
<resources>
    <string name="watcher_channel_name">Ulinzi wa kioski</string>
    <string name="watcher_notification_title">Kioski imefungwa</string>
    <string name="watcher_notification_text">Programu zilizoruhusiwa pekee ndizo zinaweza kufunguliwa.</string>
    <string name="admin_description">Huzuia Pinfold isiondolewe wala kusimamishwa kwa lazima. Pinfold haiwezi kufuta kifaa hiki wala kusoma data yako.</string>
    <string name="admin_disable_warning">Bila msimamizi wa kifaa, Pinfold inaweza kuondolewa au kusimamishwa kwa lazima, na ulinzi wa kioski utakoma.</string>
</resources>
