<?xml version="1.0" encoding="utf-8"?>
<!-- Model-translated from values/strings.xml. -->
<resources>
    <string name="watcher_channel_name">Protección del quiosco</string>
    <string name="watcher_notification_title">El quiosco está bloqueado</string>
    <string name="watcher_notification_text">Solo se pueden abrir las apps permitidas.</string>
    <string name="admin_description">Impide desinstalar Pinfold o forzar su detención. Pinfold no puede borrar este dispositivo ni leer tus datos.</string>
    <string name="admin_disable_warning">Sin el administrador del dispositivo, se puede desinstalar Pinfold o forzar su detención, y el quiosco queda sin protección.</string>
</resources>
