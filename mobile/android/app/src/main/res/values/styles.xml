<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- Dark whatever the phone's setting, the launch screen and system dialogs included. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
