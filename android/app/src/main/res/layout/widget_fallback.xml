<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_fallback_background"
    android:orientation="vertical"
    android:padding="14dp">

    <ImageView
        android:layout_width="28dp"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:importantForAccessibility="no"
        android:scaleType="fitStart"
        android:src="@drawable/ic_mark" />

    <TextView android:id="@+id/fallback_title" style="@style/WidgetText.HeaderTitle" />

    <TextView
        android:id="@+id/fallback_message"
        style="@style/WidgetText.HeaderCaption"
        android:maxLines="4" />
</LinearLayout>
