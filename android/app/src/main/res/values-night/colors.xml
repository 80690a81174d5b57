<resources>
    <color name="paper">#171512</color>
    <color name="control">#86C5DA</color>
    <bool name="paper_is_light">false</bool>
</resources>
