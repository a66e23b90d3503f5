<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">

  <!-- App Actions: the assistant passes the spoken name, and the app looks it up on the phone. -->
  <capability android:name="actions.intent.CREATE_CALL">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="alcove://call{?name}" />
      <parameter android:name="call.participant.name" android:key="name" />
    </intent>
  </capability>

  <capability
    android:name="custom.actions.intent.SHARE_LOCATION"
    app:queryPatterns="@array/share_location_queries">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="alcove://share-location{?name}" />
      <parameter android:name="name" android:key="name" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>

  <!-- Launcher shortcuts -->
  <shortcut
    android:icon="@drawable/ic_shortcut_call"
    android:shortcutId="call"
    android:shortcutShortLabel="@string/shortcut_call">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="alcove://call"
      android:targetClass="com.alcove.shortcuts.ShortcutActivity"
      android:targetPackage="com.alcove" />
  </shortcut>

  <shortcut
    android:icon="@drawable/ic_shortcut_location"
    android:shortcutId="share-location"
    android:shortcutShortLabel="@string/shortcut_share_location">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="alcove://share-location"
      android:targetClass="com.alcove.shortcuts.ShortcutActivity"
      android:targetPackage="com.alcove" />
  </shortcut>
</shortcuts>
