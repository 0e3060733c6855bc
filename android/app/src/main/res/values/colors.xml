<!-- These values must equal the colors in src/theme/tokens.ts. -->
<resources>
  <color name="accent">#5250CC</color>
  <color name="background">#F2F2F6</color>
  <color name="surface">#FFFFFF</color>
</resources>
