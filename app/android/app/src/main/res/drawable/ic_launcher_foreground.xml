<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="18.8">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24 70V44a24 24 0 0 1 48 0v26h-9V44a15 15 0 0 0-30 0v26z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.5"
            android:pathData="M40 70V45a8 8 0 0 1 16 0v25z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20.5 73h55a2.5 2.5 0 0 1 0 5h-55a2.5 2.5 0 0 1 0-5z" />
    </group>
</vector>
