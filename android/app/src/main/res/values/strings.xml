<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Daysworth</string>
    <string name="scan_shortcut_label">Scan a receipt</string>
    <string-array name="scan_shortcut_phrases">
        <item>scan a receipt</item>
        <item>scan receipt</item>
        <item>receipt scanner</item>
        <item>scanner</item>
    </string-array>
</resources>
