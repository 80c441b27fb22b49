<?xml version="1.0" encoding="utf-8"?>
<!--
  Android saves nothing at all above 25 MB, so the cloud gets the chords and the
  preferences but no audio. A transfer between phones has no rules and takes everything.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="database" />
        <include domain="database" path="." />
    </cloud-backup>
</data-extraction-rules>
