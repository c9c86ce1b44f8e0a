<resources>
    <color name="accent">#1560D4</color>
    <color name="mark">#E8620C</color>
    <color name="page">#F2F3F7</color>
</resources>
