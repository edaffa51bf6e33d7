<!-- allowBackup does not stop a phone-to-phone transfer, which would copy the queue to a second phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
