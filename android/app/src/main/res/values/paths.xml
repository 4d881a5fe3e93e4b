<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- A padlock on a grid of 12 x 15 pixels: shackle, body, keyhole. -->
    <string name="padlock_path" translatable="false">M4,0h4v1h1v1h1v4h-2v-3h-1v-1h-2v1h-1v3h-2v-4h1v-1h1z M1,6h10v1h1v7h-1v1h-10v-1h-1v-7h1z M5,8v1h-1v2h1v2h2v-2h1v-2h-1v-1z</string>
</resources>
