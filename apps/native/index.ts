import "./global.css";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app";
import { API_ORIGIN, requireSecureOrigin, SENTRY_DSN } from "@/lib/env";
import { startCrashReporting } from "@/services/device/device-crash-reporter";
import { deviceServices } from "@/services/device/device-services";
import { syncNativeAppearance } from "@/services/device/native-appearance";

if (!__DEV__) {
  requireSecureOrigin(API_ORIGIN);
}
startCrashReporting(SENTRY_DSN);
syncNativeAppearance();
registerRootComponent(() => createElement(App, { services: deviceServices }));
