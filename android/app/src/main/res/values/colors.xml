<resources>
    <!-- The dark theme of helpers/theme.ts. -->
    <color name="background">#0A0B0D</color>
    <color name="accent">#6CCBFF</color>
</resources>
