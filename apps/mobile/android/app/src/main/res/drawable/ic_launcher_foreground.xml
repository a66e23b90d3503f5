<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="2" android:scaleY="2" android:translateX="30" android:translateY="29">
    <path android:fillColor="@color/accent" android:pathData="M2 22V8l6-6h8l6 6v14h-4V9.7L14.3 6H9.7L6 9.7V22z M9.5 14h5v5h-5z" />
  </group>
</vector>
