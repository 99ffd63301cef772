<resources>
    <color name="canvas">#101010</color>
    <color name="mark_ground">#0f172a</color>
</resources>
