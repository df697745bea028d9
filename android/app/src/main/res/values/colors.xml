<resources>
    <color name="ground">#FBF6EA</color>
    <color name="accent">#2B7429</color>
    <color name="icon_ground">#FBF6EA</color>
</resources>
