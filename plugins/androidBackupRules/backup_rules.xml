<?xml version="1.0" encoding="utf-8"?>
<!-- The cloud-backup rules of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
  <exclude domain="sharedpref" path="SecureStore.xml" />
  <exclude domain="file" path="photos" />
</full-backup-content>
