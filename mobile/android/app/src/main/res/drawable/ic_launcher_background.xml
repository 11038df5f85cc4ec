<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#2A1670" android:endColor="#0C0B10" />
</shape>
