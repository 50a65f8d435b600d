import "./global.css";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app";
import { deviceServices } from "@/services/device/device-services";
import { syncNativeAppearance } from "@/services/device/native-appearance";

syncNativeAppearance();
registerRootComponent(() => createElement(App, { services: deviceServices }));
