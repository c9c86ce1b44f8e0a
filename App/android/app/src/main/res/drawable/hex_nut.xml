<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M36,22 L48.12,29 V43 L36,50 L23.88,43 V29 Z M36,30 a6,6 0 1,0 0,12 a6,6 0 1,0 0,-12 Z" />
</vector>
