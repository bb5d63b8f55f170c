<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="bootsplash_background">#10375C</color>
    <color name="ic_launcher_background">#10375C</color>
</resources>
