<resources>
  <!-- The phone looks for this capability to tell whether the watch app is installed. -->
  <string-array name="android_wear_capabilities" translatable="false">
    <item>wakeline_watch</item>
  </string-array>
</resources>
