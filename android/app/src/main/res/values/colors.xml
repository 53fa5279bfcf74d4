<resources>
    <color name="page">#F5F7FA</color>
    <color name="accent">#2563EB</color>
</resources>
