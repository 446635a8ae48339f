<!-- Android 12 and later. Naming the records leaves out all else: the log and the secure store. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
