<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="3"
        android:scaleY="3"
        android:translateX="36"
        android:translateY="30">
        <path
            android:fillColor="@color/icon_foreground"
            android:fillType="evenOdd"
            android:pathData="@string/padlock_path" />
    </group>
</vector>
