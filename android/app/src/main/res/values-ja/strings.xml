<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">売上と次にやること</string>
    <string name="widget_description">今月の売上見込みと、次にやることを表示します。</string>
    <string name="widget_missing_file_title">Shimebiを開く</string>
    <string name="widget_missing_file_message">アプリを一度開くと、ここに内容が表示されます。</string>
</resources>
