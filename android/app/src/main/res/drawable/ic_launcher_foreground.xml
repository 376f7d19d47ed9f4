<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="2.125"
    android:scaleY="2.125"
    android:translateX="28.5"
    android:translateY="29">
    <path
      android:fillColor="@color/icon_foreground"
      android:fillType="evenOdd"
      android:pathData="@string/logo_path_data" />
  </group>
</vector>
