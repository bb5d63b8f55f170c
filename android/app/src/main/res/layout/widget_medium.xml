<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="2"
        android:background="@drawable/widget_medium_header"
        android:orientation="vertical"
        android:padding="14dp">

        <TextView android:id="@+id/month_label" style="@style/WidgetText.HeaderTitle.Month" />

        <TextView android:id="@+id/day_label" style="@style/WidgetText.HeaderCaption" />

        <include layout="@layout/widget_revenue" />

        <TextView
            android:id="@+id/estimate_notice"
            style="@style/WidgetText.HeaderCaption"
            android:textSize="10sp" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/items"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="3"
        android:orientation="vertical"
        android:paddingTop="6dp"
        android:paddingBottom="6dp"
        android:weightSum="3" />
</LinearLayout>
