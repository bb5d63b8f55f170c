<?xml version="1.0" encoding="utf-8"?>
<!-- The rules of data_extraction_rules.xml, for Android 9 to 11. Older versions reject requireFlags. -->
<full-backup-content>
    <include domain="file" path="async-storage" />
    <include domain="file" path="generations" />
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
