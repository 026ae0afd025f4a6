<resources>
    <color name="page">#F6F1E4</color>
    <color name="action">#0B5563</color>
    <color name="icon_ground">#0B5563</color>
</resources>
