<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/inter_400" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/inter_400_italic" app:fontStyle="italic" app:fontWeight="400" />
    <font app:font="@font/inter_500" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/inter_600" app:fontStyle="normal" app:fontWeight="600" />
    <font app:font="@font/inter_700" app:fontStyle="normal" app:fontWeight="700" />
</font-family>
