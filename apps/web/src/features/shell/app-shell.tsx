import { Link, Outlet } from "@tanstack/react-router";
import { Button } from "@/components/ui/button";
import { OfflineNotice } from "@/components/ui/offline-notice";
import { useCurrentUser } from "@/lib/auth/current-user";
import { AccountMenu } from "./account-menu";
import { Logo } from "./logo";
import { NAVIGATION_SECTIONS, type NavigationEntry } from "./navigation";

function SidebarLink({ to, label, icon: Icon, Badge }: NavigationEntry) {
  return (
    <Link
      activeOptions={{ exact: to === "/", includeSearch: false }}
      className="relative flex h-11 shrink-0 items-center justify-center gap-3 rounded-field px-3 transition-colors hover:bg-muted aria-[current=page]:bg-primary-soft aria-[current=page]:text-primary"
      // A page whose code is not loaded yet cannot open offline.
      preload="render"
      title={label}
      to={to}
    >
      <Icon className="size-4.5 shrink-0" />
      <span className="flex-1 max-lg:sr-only">{label}</span>
      {Badge ? (
        <span className="-top-1 -right-1.5 flex max-lg:absolute max-lg:scale-80">
          <Badge />
        </span>
      ) : null}
    </Link>
  );
}

/** Narrow windows get icons only. */
function Sidebar() {
  const currentUser = useCurrentUser();
  const sections = NAVIGATION_SECTIONS.filter((section) =>
    section.isVisible(currentUser)
  );
  return (
    <aside className="flex shrink-0 gap-5 overflow-auto bg-card p-2 max-md:items-center max-md:border-b md:sticky md:top-0 md:h-dvh md:w-18.25 md:flex-col md:border-r lg:w-58 lg:p-3.5 print:hidden">
      <div className="shrink-0 px-2.5 md:pt-4 lg:pt-2">
        <Logo nameClassName="max-lg:hidden" />
      </div>
      {sections.map(({ title, entries }) => (
        <nav
          aria-label={title}
          className="flex gap-0.5 md:flex-col"
          key={title}
        >
          {sections.length > 1 ? (
            <p className="px-3 pb-1 text-muted-foreground text-xs max-lg:hidden">
              {title}
            </p>
          ) : null}
          {entries.map((entry) => (
            <SidebarLink key={entry.to} {...entry} />
          ))}
        </nav>
      ))}
      <AccountMenu />
    </aside>
  );
}

export function AppShell() {
  return (
    <div className="flex min-h-dvh max-md:flex-col print:block">
      <Button asChild className="not-focus:sr-only fixed top-3 left-3 z-50">
        <a href="#content">Skip to content</a>
      </Button>
      <Sidebar />
      <main
        className="mx-auto flex w-full min-w-0 max-w-400 flex-1 flex-col gap-4 px-4 py-6 outline-none lg:px-8 print:block print:p-0"
        id="content"
        tabIndex={-1}
      >
        <OfflineNotice />
        <Outlet />
      </main>
    </div>
  );
}
