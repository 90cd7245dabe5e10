<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="ar" />
    <locale android:name="es" />
    <locale android:name="fr" />
    <locale android:name="de" />
    <locale android:name="pt" />
    <locale android:name="it" />
    <locale android:name="tr" />
    <locale android:name="hi" />
    <locale android:name="ja" />
    <locale android:name="zh-Hans" />
</locale-config>
