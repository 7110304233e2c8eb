<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M37,37V71M63,37L46,54L63,71"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="7" />
    <path
        android:fillColor="#FF6B57"
        android:pathData="M68,48.5L73.5,54L68,59.5L62.5,54Z"
        android:strokeColor="#FF6B57"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
