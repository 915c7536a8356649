<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="navy">#010062</color>
    <color name="lime">#C7FF70</color>
    <color name="accent">@color/navy</color>
</resources>
