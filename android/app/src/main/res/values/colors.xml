<resources>
    <color name="background">#f4f7fa</color>
    <color name="bootsplash_background">#0b3b57</color>
    <color name="ic_launcher_background">#0a6ebd</color>
    <color name="primary">#0a6ebd</color>
</resources>
