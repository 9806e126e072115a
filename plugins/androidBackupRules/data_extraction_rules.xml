<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Another device cannot decrypt SecureStore.xml. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <!-- Android skips the whole backup of an app whose files exceed 25 MB. -->
    <exclude domain="file" path="photos" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
