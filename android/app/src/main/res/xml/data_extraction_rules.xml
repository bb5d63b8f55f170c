<?xml version="1.0" encoding="utf-8"?>
<!--
    Android skips the whole cloud backup of an app that exceeds 25 MB, so it holds the record
    databases and their generation markers, and no snapshots or receipts. A direct transfer to a
    new phone has no such quota.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="async-storage" />
        <include domain="file" path="generations" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
