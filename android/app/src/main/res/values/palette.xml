<?xml version="1.0" encoding="utf-8"?>
<!-- From the light palette in src/theme/palettes.js. -->
<resources>
    <color name="accent">#F2A154</color>
    <color name="primary">#10375C</color>
    <color name="background">#F7F9FC</color>
    <color name="surface">#FFFFFF</color>
    <color name="header">#10375C</color>
    <color name="header_text">#FFFFFF</color>
    <color name="header_secondary_text">#C5D5E6</color>
    <color name="text">#10375C</color>
    <color name="secondary_text">#556376</color>
    <color name="red_text">#B91C1C</color>
    <color name="orange_text">#A8480A</color>
    <color name="blue_dot">#2563EB</color>
    <color name="orange_dot">#DD7511</color>
    <color name="green_dot">#0B9668</color>
    <color name="purple_dot">#A240E8</color>
</resources>
