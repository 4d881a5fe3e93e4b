<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Pinfold</string>
    <string name="watcher_channel_name">Kiosk protection</string>
    <string name="watcher_notification_title">The kiosk is locked</string>
    <string name="watcher_notification_text">Only allowed apps can be opened.</string>
    <string name="admin_description">Keeps Pinfold from being uninstalled or force-stopped. Pinfold cannot erase this device or read your data.</string>
    <string name="admin_disable_warning">Without device admin, Pinfold can be uninstalled or force-stopped, which ends the kiosk’s protection.</string>
</resources>
