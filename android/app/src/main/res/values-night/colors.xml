<resources>
    <color name="page">#060B18</color>
    <color name="accent">#00D4FF</color>
</resources>
