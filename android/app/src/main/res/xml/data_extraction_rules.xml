<!--
  From Android 12, allowBackup="false" no longer stops a move to a new phone. Favorites and drafts
  may go along. Sessions are in the shared preferences, under a key that cannot leave this device.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
        <exclude domain="file" path="notifications-asked" />
    </device-transfer>
</data-extraction-rules>
