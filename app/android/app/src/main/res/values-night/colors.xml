<resources>
  <color name="splashscreen_background">#171B21</color>
  <color name="colorPrimary">#5DB4FF</color>
</resources>
