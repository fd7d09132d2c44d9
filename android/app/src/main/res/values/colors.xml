<resources>
    <color name="brand">#2463EB</color>
    <color name="window_background">#FFFFFF</color>
</resources>
