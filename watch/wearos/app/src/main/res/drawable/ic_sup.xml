<!-- The same drawing as SupGlyph in src/components/ui/Icon.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M8.4 3.4a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="3.2" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M9.8 7.7L8.7 11.8" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M8.2 12.2L7.2 18M9.2 12.2L11 14.8L10.8 18" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="1.7" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M10.2 7.2L13.2 6.6L15 4.4M10.2 8L13 10.4L16.2 10.6" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="1.3" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M14.8 3L17.4 15" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="2.6" android:strokeLineCap="round"
    android:strokeLineJoin="round" android:pathData="M17.4 14.8L17.9 17.2" />
  <path android:fillColor="#FFFFFF" android:pathData="M1.5 19.4H19L23 18.6Q22 22 18 22H4.5Q2 22 1.5 19.4Z" />
</vector>
