<resources>
    <color name="page">#000000</color>
    <color name="accent">#FFCC00</color>
</resources>
