<?xml version="1.0" encoding="utf-8"?>
<host-apdu-service xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/app_name"
  android:requireDeviceUnlock="true">
  <aid-group android:category="other" android:description="@string/app_name">
    <!-- APPLICATION_ID in src/features/verification/nfc-exchange.ts -->
    <aid-filter android:name="F0416C636F7665" />
  </aid-group>
</host-apdu-service>
