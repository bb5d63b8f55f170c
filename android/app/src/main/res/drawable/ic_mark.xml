<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M35,29C54,38 72,52 87,71"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="14" />
    <path
        android:pathData="M89,9C69,39 47,67 24,90L10,62"
        android:strokeColor="#F2A154"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="14" />
</vector>
