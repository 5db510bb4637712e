<resources>
    <color name="accent">#1460C7</color>
    <color name="screen">#F8FAFC</color>
</resources>
