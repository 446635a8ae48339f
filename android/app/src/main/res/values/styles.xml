<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/action</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/light_page</item>
        <item name="android:windowLightNavigationBar">@bool/light_page</item>
        <!-- The app switcher shows this colour in place of a screenshot. -->
        <item name="android:colorBackground">@color/page</item>
        <!-- For Android 11. Later versions draw the icon on the window background themselves. -->
        <item name="android:windowSplashscreenContent">@drawable/launch_screen</item>
        <!-- Fields draw their own frames, and AppCompat's underline can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>
</resources>
