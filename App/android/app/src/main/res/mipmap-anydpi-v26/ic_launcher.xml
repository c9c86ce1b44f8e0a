<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/mark" />
    <foreground android:drawable="@drawable/hex_nut" />
    <monochrome android:drawable="@drawable/hex_nut" />
</adaptive-icon>
