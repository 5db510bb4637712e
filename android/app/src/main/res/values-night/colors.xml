<resources>
    <color name="accent">#3B9EFF</color>
    <color name="screen">#0F172A</color>
</resources>
