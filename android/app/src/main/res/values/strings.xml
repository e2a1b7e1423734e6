<resources>
  <string name="app_name">Bendwell</string>
</resources>
