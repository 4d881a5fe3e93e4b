<?xml version="1.0" encoding="utf-8"?>
<!-- Model-translated from values/strings.xml. -->
<resources>
    <string name="watcher_channel_name">Proteção do quiosque</string>
    <string name="watcher_notification_title">O quiosque está bloqueado</string>
    <string name="watcher_notification_text">Só é possível abrir os apps permitidos.</string>
    <string name="admin_description">Impede a desinstalação e a parada forçada do Pinfold. O Pinfold não pode apagar este dispositivo nem ler os seus dados.</string>
    <string name="admin_disable_warning">Sem o administrador do dispositivo, o Pinfold pode ser desinstalado ou parado à força, e o quiosque fica sem proteção.</string>
</resources>
