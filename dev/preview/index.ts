import "@sutura/native/global.css";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app";
import { installFontScale } from "./font-scale";
import { createBrowserServices } from "./services/browser-services";

installFontScale();
createBrowserServices().then((services) =>
  registerRootComponent(() => createElement(App, { services }))
);
