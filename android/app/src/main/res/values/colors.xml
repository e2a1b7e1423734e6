<resources>
  <color name="background">#F1F5FC</color>
  <color name="header">#1A54C4</color>
  <color name="ic_launcher_background">#1A54C4</color>
  <color name="primary">#1A54C4</color>
</resources>
