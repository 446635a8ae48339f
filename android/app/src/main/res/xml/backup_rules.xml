<!-- Android 11. Naming the records leaves out all else: the log and the secure store. -->
<full-backup-content>
    <include domain="file" path="mmkv" requireFlags="clientSideEncryption" />
</full-backup-content>
