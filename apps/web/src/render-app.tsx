import "./lib/configure-zod";
import { QueryClientProvider } from "@tanstack/react-query";
import { RouterProvider } from "@tanstack/react-router";
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  StrictMode,
} from "react";
import { createRoot } from "react-dom/client";
import { queryClient } from "./lib/api/query-client";
import { router } from "./router";

/** An entry point can provide its own services through Wrapper. */
export function renderApp(
  Wrapper: ComponentType<PropsWithChildren> = Fragment
): void {
  const rootElement = document.getElementById("root");
  if (!rootElement) {
    throw new Error("index.html has no element with id root");
  }

  createRoot(rootElement).render(
    <StrictMode>
      <Wrapper>
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
      </Wrapper>
    </StrictMode>
  );
}
