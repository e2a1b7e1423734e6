<resources>
  <color name="background">#0C1426</color>
  <color name="header">#173F94</color>
  <color name="primary">#8FB6FF</color>
</resources>
