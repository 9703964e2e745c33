<resources>
  <style name="Theme.Wakeline" parent="@android:style/Theme.DeviceDefault">
    <!-- The system's swipe would close the app under water lock. ScrollScreen has its own. -->
    <item name="android:windowSwipeToDismiss">false</item>
  </style>
</resources>
