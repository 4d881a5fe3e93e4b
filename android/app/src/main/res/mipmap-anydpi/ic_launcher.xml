<?xml version="1.0" encoding="utf-8"?>
<!-- For API 24 and 25, which have no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/icon_background"
        android:pathData="M6,2h36v2h2v2h2v36h-2v2h-2v2h-36v-2h-2v-2h-2v-36h2v-2h2z" />
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="12"
        android:translateY="8">
        <path
            android:fillColor="@color/icon_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/padlock_path" />
    </group>
</vector>
