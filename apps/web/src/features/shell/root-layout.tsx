import { Outlet } from "@tanstack/react-router";
import { useLayoutEffect } from "react";
import { ToastHost } from "@/components/ui/toast";
import { useConnectivityMonitor } from "@/lib/api/connectivity";
import { useThemeStore } from "@/lib/theme-store";

export function RootLayout() {
  const preference = useThemeStore((state) => state.preference);
  useConnectivityMonitor();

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
