import tailwindcss from "@tailwindcss/vite";
import { tanstackRouter } from "@tanstack/router-plugin/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vitest/config";

const SERVER_OPTIONS = {
  host: "127.0.0.1",
  port: Number(process.env.WEB_PORT || 5173),
  strictPort: true,
  // The refresh cookie is SameSite=Strict, so the API shares the app's origin.
  proxy: {
    "/api": {
      target: `http://127.0.0.1:${process.env.API_PORT || 8000}`,
      ws: true,
    },
  },
};

export default defineConfig({
  plugins: [tanstackRouter(), react(), tailwindcss()],
  resolve: { tsconfigPaths: true },
  clearScreen: false,
  server: SERVER_OPTIONS,
  preview: SERVER_OPTIONS,
  // The content security policy allows no data: URLs.
  build: { assetsInlineLimit: 0 },
  test: {
    environment: "jsdom",
    setupFiles: "test/setup.ts",
    testTimeout: 60_000,
  },
});
