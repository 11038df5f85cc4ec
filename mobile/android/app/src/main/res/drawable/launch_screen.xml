<!-- Visible until the first screen renders. It matches the splash screen of Android 12. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_background" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/launch_ring"
        android:gravity="center" />
</layer-list>
