<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="204"
    android:viewportHeight="204">
    <group android:rotation="-28" android:translateX="102" android:translateY="102">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M-90,-18 A90,55 0 0 0 90,-18 V18 A90,60 0 0 1 -90,18 Z" />
        <path
            android:pathData="M-83,-18 A83,55 0 0 1 83,-18 A83,55 0 0 1 -83,-18 Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="14" />
    </group>
</vector>
