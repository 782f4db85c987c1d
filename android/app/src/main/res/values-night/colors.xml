<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#14171A</color>
    <color name="primary">#3ECF95</color>
</resources>
