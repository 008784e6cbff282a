<resources>
  <color name="splashscreen_background">#0b1220</color>
</resources>