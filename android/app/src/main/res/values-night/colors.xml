<resources>
    <color name="page">#131815</color>
    <color name="action">#7FD0DB</color>
</resources>
