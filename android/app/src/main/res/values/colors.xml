<resources>
  <color name="splashscreen_background">#1e40af</color>
  <color name="iconBackground">#ffffff</color>
  <color name="colorPrimary">#1e40af</color>
</resources>