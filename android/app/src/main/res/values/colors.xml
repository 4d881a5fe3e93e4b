<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The backgrounds of the default themes, here and in values-night, as in src/shared/theme. -->
    <color name="window_background">#F7F3E6</color>
    <color name="text_cursor">#1C2420</color>
    <color name="icon_background">#1C2420</color>
    <color name="icon_foreground">#F7F3E6</color>
</resources>
