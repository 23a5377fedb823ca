<resources>
    <color name="background">#0b141c</color>
    <color name="primary">#62b6f7</color>
</resources>
