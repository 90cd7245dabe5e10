<resources>
    <color name="page">#101010</color>
</resources>
