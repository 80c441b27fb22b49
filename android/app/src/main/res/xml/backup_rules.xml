<?xml version="1.0" encoding="utf-8"?>
<!-- The cloud rules of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <include domain="file" path="database" />
    <include domain="database" path="." />
</full-backup-content>
