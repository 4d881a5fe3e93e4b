<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="3"
        android:translateY="0.75">
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="@string/padlock_path" />
    </group>
</vector>
