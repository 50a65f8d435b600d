import { createRouter } from "@tanstack/react-router";
import { ErrorPage, NotFoundPage } from "./features/shell/fallback-pages";
import { routeTree } from "./route-tree.gen";

export const router = createRouter({
  routeTree,
  defaultPreload: "intent",
  defaultErrorComponent: ErrorPage,
  defaultNotFoundComponent: NotFoundPage,
  scrollRestoration: true,
});

declare module "@tanstack/react-router" {
  interface Register {
    router: typeof router;
  }
}
