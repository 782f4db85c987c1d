<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Text fields draw their own border. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <!-- The second attribute belongs to react-native-navigation-bar. Keep the two equal. -->
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="enforceNavigationBarContrast">false</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on windowSplashScreenBackground instead. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>
</resources>
