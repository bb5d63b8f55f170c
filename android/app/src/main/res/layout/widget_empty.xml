<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/empty_message"
    style="@style/WidgetText.Title"
    android:layout_height="match_parent"
    android:layout_gravity="center_horizontal"
    android:drawableStart="@drawable/widget_check"
    android:drawablePadding="6dp"
    android:gravity="center_vertical"
    android:maxLines="2"
    android:paddingStart="12dp"
    android:paddingEnd="12dp" />
