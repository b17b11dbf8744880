<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="@color/indigo"
        android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1-22 22H22a22 22 0 0 1-22-22V22a22 22 0 0 1 22-22z" />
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
</vector>
