<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group android:translateX="-9" android:translateY="-9.5">
        <path android:fillColor="#ffffff" android:pathData="M15.5,14h13a3.5,3.5 0,0 1,3.5 3.5v7a3.5,3.5 0,0 1,-3.5 3.5h-13a3.5,3.5 0,0 1,-3.5 -3.5v-7a3.5,3.5 0,0 1,3.5 -3.5z" />
        <path android:fillColor="#ffffff" android:pathData="M35.5,37h13a3.5,3.5 0,0 1,3.5 3.5v7a3.5,3.5 0,0 1,-3.5 3.5h-13a3.5,3.5 0,0 1,-3.5 -3.5v-7a3.5,3.5 0,0 1,3.5 -3.5z" />
        <path
            android:pathData="M32,21h4a6,6 0,0 1,6 6v6m-4,-4l4,4l4,-4"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
