<resources>
    <color name="ground">#16170F</color>
    <color name="accent">#9BD65B</color>
</resources>
