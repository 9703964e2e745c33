<resources>
  <color name="launcher_background">#080A0D</color>
</resources>
