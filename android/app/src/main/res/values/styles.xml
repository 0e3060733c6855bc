<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/accent</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:datePickerDialogTheme">@style/PickerDialogTheme</item>
    <item name="android:timePickerDialogTheme">@style/PickerDialogTheme</item>
  </style>

  <style name="PickerDialogTheme" parent="Theme.AppCompat.DayNight.Dialog">
    <item name="colorAccent">@color/accent</item>
    <item name="android:colorBackground">@color/surface</item>
  </style>

  <style name="BootTheme" parent="Theme.BootSplash">
    <item name="bootSplashBackground">@color/background</item>
    <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
    <item name="postBootSplashTheme">@style/AppTheme</item>
  </style>
</resources>
