<resources>
    <color name="primary">#7DB9F2</color>
    <color name="page">#12151B</color>
</resources>
