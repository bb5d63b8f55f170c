<?xml version="1.0" encoding="utf-8"?>
<!-- The cloud backup of data_extraction_rules.xml, for Android 7 and 8. -->
<full-backup-content>
    <include domain="file" path="async-storage" />
    <include domain="file" path="generations" />
</full-backup-content>
