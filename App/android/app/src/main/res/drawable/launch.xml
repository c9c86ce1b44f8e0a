<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/mark" />
            <corners android:radius="22dp" />
        </shape>
    </item>
    <item android:width="144dp" android:height="144dp" android:gravity="center" android:drawable="@drawable/hex_nut" />
</layer-list>
