<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. See data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="storage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
