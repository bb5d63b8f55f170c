<?xml version="1.0" encoding="utf-8"?>
<!-- WidgetRenderer makes one title and one due label visible. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/item"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:background="?android:attr/selectableItemBackground"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingStart="12dp"
    android:paddingEnd="12dp">

    <ImageView
        android:id="@+id/item_kind"
        android:layout_width="4dp"
        android:layout_height="32dp"
        android:layout_marginEnd="7dp"
        android:importantForAccessibility="no" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical">

        <TextView
            android:id="@+id/item_title"
            style="@style/WidgetText.Title"
            android:visibility="gone" />

        <!-- A payment's title ends with its amount, so it shrinks instead of being truncated. -->
        <TextView
            android:id="@+id/item_payment_title"
            style="@style/WidgetText.Title"
            android:layout_width="match_parent"
            android:layout_height="20sp"
            android:autoSizeMaxTextSize="13sp"
            android:autoSizeMinTextSize="8dp"
            android:autoSizeTextType="uniform"
            android:ellipsize="none"
            android:gravity="center_vertical"
            android:visibility="gone" />

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/item_subtitle"
                style="@style/WidgetText"
                android:layout_width="0dp"
                android:layout_weight="1" />

            <TextView
                android:id="@+id/item_overdue_label"
                style="@style/WidgetText.DueLabel"
                android:textColor="@color/red_text"
                android:textStyle="bold" />

            <TextView
                android:id="@+id/item_today_label"
                style="@style/WidgetText.DueLabel"
                android:textColor="@color/orange_text"
                android:textStyle="bold" />

            <TextView android:id="@+id/item_upcoming_label" style="@style/WidgetText.DueLabel" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
