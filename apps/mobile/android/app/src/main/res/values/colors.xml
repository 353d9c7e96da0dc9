<resources>
    <color name="bootsplash_background">#09090b</color>
    <color name="brass">#e0ac4f</color>
</resources>
