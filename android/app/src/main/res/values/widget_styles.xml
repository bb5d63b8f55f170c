<?xml version="1.0" encoding="utf-8"?>
<!-- A launcher does not load an app's fonts, so the widget uses the system's. -->
<resources>
    <dimen name="widget_corner_radius">20dp</dimen>

    <style name="WidgetText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/secondary_text</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">13sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.DueLabel">
        <item name="android:layout_marginStart">6dp</item>
        <item name="android:visibility">gone</item>
    </style>

    <style name="WidgetText.HeaderCaption">
        <item name="android:textColor">@color/header_secondary_text</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="WidgetText.HeaderTitle">
        <item name="android:textColor">@color/header_text</item>
        <item name="android:textSize">16sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.HeaderTitle.Month">
        <item name="android:textColor">@color/accent</item>
        <item name="android:textSize">14sp</item>
    </style>
</resources>
