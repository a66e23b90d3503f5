<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="@color/brand_background" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="@color/accent" android:fillType="evenOdd" android:pathData="M8 2h8l4 4v7l-8 9-8-9V6z M9.5 7.5h5v5h-5z" />
  </group>
</vector>
