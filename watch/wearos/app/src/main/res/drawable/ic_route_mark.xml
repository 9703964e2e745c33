<!-- The same drawing as assets/route-mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="1024" android:viewportHeight="1024">
  <path android:strokeColor="#3B82F6" android:strokeWidth="92" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M196 372C232 500 262 700 346 700" />
  <path android:strokeColor="#35D6E8" android:strokeWidth="92" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M346 700C430 700 432 452 512 452" />
  <path android:strokeColor="#F5E05A" android:strokeWidth="92" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M512 452C592 452 594 700 674 700" />
  <path android:strokeColor="#FF9F43" android:strokeWidth="92" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M674 700C726 700 756 610 782 510" />
  <path android:strokeColor="#FF453A" android:strokeWidth="92" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M782 510C798 448 812 386 828 330" />
  <path android:fillColor="#FFFFFF" android:pathData="M762 330a66 66 0 1 0 132 0a66 66 0 1 0 -132 0Z" />
</vector>
