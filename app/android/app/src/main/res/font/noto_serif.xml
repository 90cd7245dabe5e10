<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/noto_serif_400_italic" app:fontStyle="italic" app:fontWeight="400" />
    <font app:font="@font/noto_serif_700" app:fontStyle="normal" app:fontWeight="700" />
</font-family>
