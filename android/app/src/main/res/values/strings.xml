<resources>
    <string name="app_name">Chord Finder</string>
</resources>
