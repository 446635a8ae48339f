<resources>
    <color name="page">#14110E</color>
    <color name="action">#86A5FF</color>
    <bool name="light_page">false</bool>
</resources>
