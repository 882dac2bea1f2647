<resources>
    <!-- Lucide's "sprout" icon (ISC license), in a 24 x 24 viewport. -->
    <string name="logo_path" translatable="false">M14 9.536 V7 a4 4 0 0 1 4 -4 h1.5 a0.5 0.5 0 0 1 0.5 0.5 V5 a4 4 0 0 1 -4 4 a4 4 0 0 0 -4 4 c0 2 1 3 1 5 a5 5 0 0 1 -1 3 M4 9 a5 5 0 0 1 8 4 a5 5 0 0 1 -8 -4 M5 21 h14</string>
</resources>
