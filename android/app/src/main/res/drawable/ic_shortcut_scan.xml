<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M2,24 A22,22 0 1,1 46,24 A22,22 0 1,1 2,24 Z"
        android:fillColor="@color/navy" />
    <path
        android:pathData="M13,18 V15.5 Q13,13 15.5,13 H18 M30,13 H32.5 Q35,13 35,15.5 V18 M35,30 V32.5 Q35,35 32.5,35 H30 M18,35 H15.5 Q13,35 13,32.5 V30"
        android:strokeColor="@color/lime"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M18,18 H23 V23 H18 Z M25,18 H30 V23 H25 Z M18,25 H23 V30 H18 Z M25,25 H27.5 V27.5 H25 Z M27.5,27.5 H30 V30 H27.5 Z"
        android:fillColor="@color/lime" />
</vector>
