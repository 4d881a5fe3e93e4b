<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#0B1712</color>
    <color name="text_cursor">#B6F2CF</color>
</resources>
