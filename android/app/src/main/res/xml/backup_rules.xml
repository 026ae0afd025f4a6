<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. The bench and its photos are backed up; the session token is not. -->
<full-backup-content>
    <exclude domain="sharedpref" path="." />
    <exclude domain="file" path="datastore" />
</full-backup-content>
