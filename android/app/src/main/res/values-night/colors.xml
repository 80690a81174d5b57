<resources>
    <color name="paper">#171512</color>
    <color name="control">#8CCBE0</color>
    <bool name="paper_is_light">false</bool>
</resources>
