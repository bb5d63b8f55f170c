<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:gravity="bottom"
    android:orientation="vertical">

    <TextView android:id="@+id/revenue_label" style="@style/WidgetText.HeaderCaption" />

    <TextView
        android:id="@+id/revenue"
        style="@style/WidgetText.HeaderTitle"
        android:layout_width="match_parent"
        android:layout_height="34dp"
        android:autoSizeMaxTextSize="26sp"
        android:autoSizeMinTextSize="8dp"
        android:autoSizeTextType="uniform"
        android:ellipsize="none"
        android:gravity="center_vertical" />
</LinearLayout>
