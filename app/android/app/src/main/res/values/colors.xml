<resources>
    <color name="page">#f9fafb</color>
    <color name="icon_background">#0f172a</color>
</resources>
