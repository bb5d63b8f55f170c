<?xml version="1.0" encoding="utf-8"?>
<!-- From the dark palette in src/theme/palettes.js. -->
<resources>
    <color name="primary">#F2A154</color>
    <color name="background">#0F172A</color>
    <color name="surface">#1E293B</color>
    <color name="header">#14304F</color>
    <color name="text">#F8FAFC</color>
    <color name="secondary_text">#A9B6C9</color>
    <color name="red_text">#FCA5A5</color>
    <color name="orange_text">#FDBA74</color>
    <color name="blue_dot">#60A5FA</color>
    <color name="orange_dot">#F2A154</color>
    <color name="green_dot">#34D399</color>
    <color name="purple_dot">#C084FC</color>
</resources>
