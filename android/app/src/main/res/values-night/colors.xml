<!-- These values must equal the colors in src/theme/tokens.ts. -->
<resources>
  <color name="accent">#9B99FF</color>
  <color name="background">#000000</color>
  <color name="surface">#1C1C1E</color>
</resources>
