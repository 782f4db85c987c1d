<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#EEF2F0</color>
    <color name="primary">#087A54</color>
    <color name="icon_background">#087A54</color>
</resources>
