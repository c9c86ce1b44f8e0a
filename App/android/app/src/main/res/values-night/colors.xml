<resources>
    <color name="accent">#6BA6FF</color>
    <color name="page">#000000</color>
</resources>
