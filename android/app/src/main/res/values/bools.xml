<?xml version="1.0" encoding="utf-8"?>
<resources>
    <bool name="is_window_background_light">true</bool>
</resources>
