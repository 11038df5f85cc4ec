<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/launch_ring" />
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="26%" />
    </monochrome>
</adaptive-icon>
