import { Outlet } from "@tanstack/react-router";
import { useLayoutEffect } from "react";
import { ToastHost } from "@/components/ui/toast";
import { useThemeStore } from "@/lib/theme-store";

export function RootLayout() {
  const preference = useThemeStore((state) => state.preference);

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = preference;
  }, [preference]);

  return (
    <>
      <Outlet />
      <ToastHost />
    </>
  );
}
