<?xml version="1.0" encoding="utf-8"?>
<!-- The inset keeps the mark inside the circle that no launcher mask clips. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ic_launcher_background" />
    <foreground>
        <inset android:drawable="@drawable/ic_mark" android:inset="31%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_mark" android:inset="31%" />
    </monochrome>
</adaptive-icon>
