import type { PropsWithChildren } from "react";
import { OfflineNotice } from "@/components/ui/offline-notice";
import { Logo } from "@/features/shell/logo";

/** The frame of the pages that need no sign-in. */
export function PublicLayout({ children }: PropsWithChildren) {
  return (
    <div className="grid min-h-dvh gap-4 p-4 lg:grid-cols-2">
      <main className="flex flex-col p-4">
        <Logo />
        <div className="m-auto flex w-full max-w-sm flex-col gap-5 py-10">
          <OfflineNotice consequence="Reconnect to continue." />
          {children}
        </div>
      </main>
      <aside
        className="sticky top-4 flex h-[calc(100dvh-2rem)] flex-col justify-end overflow-hidden rounded-4xl bg-primary p-12 text-primary-foreground max-lg:hidden"
        data-theme="light"
      >
        <div className="absolute -top-40 -right-32 size-130 rounded-full bg-primary-foreground/8" />
        <p className="max-w-md font-medium font-serif text-5xl leading-tight">
          Every case counts towards the next.
        </p>
        <svg aria-hidden="true" className="my-7 h-1 w-44 stroke-accent">
          <path
            d="M2 2h172"
            strokeDasharray="12 10"
            strokeLinecap="round"
            strokeWidth={3}
          />
        </svg>
        <p className="max-w-sm text-base">
          Your logbook, reviews and live sessions, with surgical teams around
          the world.
        </p>
      </aside>
    </div>
  );
}
