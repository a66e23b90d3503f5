<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M2 22V8l6-6h8l6 6v14h-4V9.7L14.3 6H9.7L6 9.7V22z M9.5 14h5v5h-5z" />
</vector>
