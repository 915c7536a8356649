<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8. See data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
</full-backup-content>
