<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#AEADFF</color>
    <color name="screen_background">#0F1020</color>
</resources>
