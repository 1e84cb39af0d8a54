<!-- Written by `npm run brand -w app` from app.json. -->
<resources>
    <color name="accent">#6FD0B2</color>
    <color name="ground">#101513</color>
    <color name="icon_ground">#0F5F4C</color>
</resources>
