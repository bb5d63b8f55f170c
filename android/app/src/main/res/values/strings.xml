<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Shimebi</string>
    <string name="widget_name">Revenue and next up</string>
    <string name="widget_description">This month’s estimated revenue and what to do next.</string>
    <string name="widget_missing_file_title">Open Shimebi</string>
    <string name="widget_missing_file_message">Tap to set up this widget.</string>
</resources>
