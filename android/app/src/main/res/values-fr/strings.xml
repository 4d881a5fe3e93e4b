<?xml version="1.0" encoding="utf-8"?>
<!-- Model-translated from values/strings.xml. -->
<resources>
    <string name="watcher_channel_name">Protection du kiosque</string>
    <string name="watcher_notification_title">Le kiosque est verrouillé</string>
    <string name="watcher_notification_text">Seules les applis autorisées peuvent être ouvertes.</string>
    <string name="admin_description">Empêche la désinstallation et l’arrêt forcé de Pinfold. Pinfold ne peut ni effacer cet appareil ni lire vos données.</string>
    <string name="admin_disable_warning">Sans l’administration de l’appareil, Pinfold peut être désinstallé ou arrêté de force, ce qui met fin à la protection du kiosque.</string>
</resources>
