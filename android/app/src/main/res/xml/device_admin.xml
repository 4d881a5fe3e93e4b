<?xml version="1.0" encoding="utf-8"?>
<!-- An active admin cannot be uninstalled or force-stopped. That needs no policy. -->
<device-admin>
    <uses-policies />
</device-admin>
