<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar uses only the alpha channel. src/native/notifications.js names this drawable. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_mark"
    android:inset="2dp" />
