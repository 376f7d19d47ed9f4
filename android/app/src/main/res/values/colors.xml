<resources>
    <color name="accent">#1B7230</color>
    <color name="bootsplash_background">#FFFFFF</color>
    <color name="icon_background">#62C268</color>
    <color name="icon_foreground">#06210B</color>
</resources>
