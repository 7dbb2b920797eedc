<resources>
    <color name="bootsplash_background">#ffffff</color>
    <color name="primary">#3e6def</color>
</resources>
