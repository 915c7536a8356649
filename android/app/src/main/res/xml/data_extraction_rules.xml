<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The database domain holds the ledger and the settings. -->
<data-extraction-rules>
    <!-- Above 25 MB Android skips the whole cloud backup, so receipt files would displace the ledger. -->
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="storage" />
    </device-transfer>
</data-extraction-rules>
