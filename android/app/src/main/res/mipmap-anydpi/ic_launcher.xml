<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/ic_launcher_background" />
            <size android:width="48dp" android:height="48dp" />
        </shape>
    </item>
    <item>
        <inset android:drawable="@drawable/ic_mark" android:inset="11dp" />
    </item>
</layer-list>
