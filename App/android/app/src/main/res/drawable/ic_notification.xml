<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M12,1.5 L21.09,6.75 V17.25 L12,22.5 L2.91,17.25 V6.75 Z M12,7.5 a4.5,4.5 0 1,0 0,9 a4.5,4.5 0 1,0 0,-9 Z" />
</vector>
