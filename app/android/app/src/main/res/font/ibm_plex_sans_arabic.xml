<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/ibm_plex_sans_arabic_400" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/ibm_plex_sans_arabic_600" app:fontStyle="normal" app:fontWeight="600" />
</font-family>
