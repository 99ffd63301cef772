<resources>
    <color name="canvas">#f9fafb</color>
    <color name="mark_ground">#0f172a</color>
</resources>
