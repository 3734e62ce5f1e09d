<resources>
  <color name="splashscreen_background">#B4EEEC</color>
  <color name="colorPrimary">#0A66D0</color>
</resources>
