<!-- Written by `npm run brand -w app` from app.json. -->
<resources>
    <color name="accent">#0F5F4C</color>
    <color name="ground">#F6F5F1</color>
    <color name="icon_ground">#0F5F4C</color>
</resources>
