<resources>
    <color name="paper">#FFFFFF</color>
    <color name="ink">#000000</color>
    <color name="accent">#C8321E</color>
</resources>
