<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/brand_background" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="M3 3h6v5l-2 2 7 7 2-2h5v6h-8L3 11z" />
  </group>
</vector>
