import "@sutura/native/global.css";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app";
import { createBrowserServices } from "./services/browser-services";

createBrowserServices().then((services) =>
  registerRootComponent(() => createElement(App, { services }))
);
