<resources>
  <string name="app_name" translatable="false">Keepist</string>
</resources>
