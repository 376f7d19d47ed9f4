<resources>
    <string name="app_name" translatable="false">Readdress</string>
    <!-- The path in assets/icon/icon.svg, on a 24 by 24 grid. -->
    <string name="logo_path_data" translatable="false">M12 1.5 A8.5 8.5 0 0 0 3.5 10 C3.5 15.3 8.7 20.3 11.1 22.3 A1.4 1.4 0 0 0 12.9 22.3 C15.3 20.3 20.5 15.3 20.5 10 A8.5 8.5 0 0 0 12 1.5 Z M11.5 5.1 A0.8 0.8 0 0 1 12.5 5.1 L16.2 8.2 A0.9 0.9 0 0 1 16.5 8.9 V13.2 A0.8 0.8 0 0 1 15.7 14 H13.3 V11.6 A1.3 1.3 0 0 0 10.7 11.6 V14 H8.3 A0.8 0.8 0 0 1 7.5 13.2 V8.9 A0.9 0.9 0 0 1 7.8 8.2 Z</string>
</resources>
