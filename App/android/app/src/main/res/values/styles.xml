<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The cursor and the selection's handles. -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- From Android 12 on, the system draws the icon on a colour in place of our picture. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>

</resources>
