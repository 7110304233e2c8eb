<!-- Shown until React draws. The icon has the size that it has on the system's own splash screen. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_background" />
    <item
        android:width="160dp"
        android:height="160dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
