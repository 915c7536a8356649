<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5.5,3 H18.5 M5.5,21 H18.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M7,3 V5.5 C7,9.2 10.8,10.2 10.8,12 C10.8,13.8 7,14.8 7,18.5 V21 M17,3 V5.5 C17,9.2 13.2,10.2 13.2,12 C13.2,13.8 17,14.8 17,18.5 V21 M9.9,18.1 H14.1"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.7" />
    <path
        android:pathData="M7.5,7 H16.5 L13,11.4 V12.6 H11 V11.4 Z"
        android:fillColor="#FFFFFF" />
</vector>
