<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="com.daysworth.app.MainActivity"
            android:targetPackage="com.daysworth.app">
            <url-template android:value="app://scan" />
            <parameter android:name="feature" android:key="feature" />
        </intent>
    </capability>

    <!-- With an intent, the launcher would list this beside the quick action that JavaScript registers. -->
    <shortcut android:shortcutId="scan" android:shortcutShortLabel="@string/scan_shortcut_label">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/scan_shortcut_phrases" />
        </capability-binding>
    </shortcut>
</shortcuts>
