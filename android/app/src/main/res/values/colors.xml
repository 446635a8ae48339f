<resources>
    <color name="page">#F3EEE0</color>
    <color name="action">#2853D6</color>
    <color name="icon_background">#2853D6</color>
    <bool name="light_page">true</bool>
</resources>
