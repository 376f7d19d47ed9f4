<resources>
    <color name="accent">#7BD681</color>
    <color name="bootsplash_background">#000000</color>
</resources>
