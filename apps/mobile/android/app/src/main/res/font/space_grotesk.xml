<?xml version="1.0" encoding="utf-8"?>
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/space_grotesk_600" app:fontStyle="normal" app:fontWeight="600" />
</font-family>
