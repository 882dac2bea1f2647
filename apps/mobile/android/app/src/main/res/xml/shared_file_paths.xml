<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- DATA_DIRECTORY in src/native/paths.ts -->
    <files-path name="data" path="data/" />
</paths>
