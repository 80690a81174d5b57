<resources>
    <color name="icon_paper">#F6F1E4</color>
    <color name="paper">#F6F1E4</color>
    <color name="control">#0D475C</color>
    <bool name="paper_is_light">true</bool>
</resources>
