<?xml version="1.0" encoding="utf-8"?>
<!--
    From Android 12, allowBackup="false" does not prevent a device-to-device transfer. That would
    copy the stored session without its Keystore key, and the new phone could not decrypt it.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
