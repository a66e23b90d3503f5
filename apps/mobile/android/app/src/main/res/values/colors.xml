<resources>
  <color name="accent">#E6B04E</color>
  <color name="brand_background">#0A1722</color>
</resources>
