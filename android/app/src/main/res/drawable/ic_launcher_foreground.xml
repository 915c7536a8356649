<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M38,31.5 H70 M38,76.5 H70"
        android:strokeColor="@color/lime"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.6" />
    <path
        android:pathData="M41,32 V37.5 C41,47 50.6,49.4 50.6,54 C50.6,58.6 41,61 41,70.5 V76 M67,32 V37.5 C67,47 57.4,49.4 57.4,54 C57.4,58.6 67,61 67,70.5 V76"
        android:strokeColor="@color/lime"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M45.6,38.6 H62.4 Q63.4,38.6 63.2,39.6 C62.2,44.2 57.4,46.4 54.7,49.5 Q54,50.3 53.3,49.5 C50.6,46.4 45.8,44.2 44.8,39.6 Q44.6,38.6 45.6,38.6 Z"
        android:fillColor="@color/lime" />
    <path
        android:pathData="M46.2,71.4 H61.8 M47.6,67.3 H60.4 M51,63.2 H57"
        android:strokeColor="@color/lime"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.8" />
</vector>
