<resources>
    <string name="app_name">施工レポート</string>
</resources>
