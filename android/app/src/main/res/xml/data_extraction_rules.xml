<!-- Android 12+ copies data to a new phone even with allowBackup off. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- The database and the documents. Shared copies are in the cache, which never travels. -->
        <include domain="file" path="." />
        <!-- The flags. Notifee's database stays, since its alarms would not come with it. -->
        <include domain="database" path="async-storage" />
        <exclude domain="file" path="staging" />
        <exclude domain="file" path="diagnostics.sqlite" />
        <!-- The app lock's keychain entry, whose key cannot leave the phone. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
