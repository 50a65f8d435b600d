import { mergeConfig, type Plugin } from "vite";
import appConfig from "../vite.config.ts";

const devEntryPlugin: Plugin = {
  name: "dev-entry",
  transformIndexHtml: {
    order: "pre",
    handler: (html) => html.replace("/src/main.tsx", "/dev/main.tsx"),
  },
};

/** The app, started from dev/main.tsx. */
export default mergeConfig(appConfig, {
  plugins: [devEntryPlugin],
  build: { outDir: "dev/dist" },
});
