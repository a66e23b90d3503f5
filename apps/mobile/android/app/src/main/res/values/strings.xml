<resources>
  <string name="app_name">Alcove</string>
  <string name="shortcut_call">Call</string>
  <string name="shortcut_call_contact">Call %1$s</string>
  <string name="shortcut_removed">This shortcut was removed in Alcove.</string>
  <string name="shortcut_share_location">Share location</string>
  <string-array name="share_location_queries">
    <item>Share my location</item>
    <item>Share my location with $name</item>
    <item>Send my location to $name</item>
  </string-array>
</resources>
