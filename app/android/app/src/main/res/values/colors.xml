<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="indigo">#4B48D6</color>
    <color name="accent">@color/indigo</color>
    <color name="screen_background">#F5F5FC</color>
</resources>
