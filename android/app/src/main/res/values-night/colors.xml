<resources>
    <color name="paper">#000000</color>
    <color name="ink">#FFFFFF</color>
    <color name="accent">#FF6A52</color>
</resources>
