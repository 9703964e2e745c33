<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/launcher_background" />
  <foreground>
    <inset android:drawable="@drawable/ic_route_mark" android:inset="20%" />
  </foreground>
</adaptive-icon>
