import { renderApp } from "./render-app";

renderApp();
