<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Without a model attribute, this matches every DJI controller. -->
    <usb-accessory manufacturer="DJI" />
</resources>
