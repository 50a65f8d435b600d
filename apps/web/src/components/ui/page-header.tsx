import type { ReactNode } from "react";

interface PageHeaderProps {
  /** The page's actions. */
  children?: ReactNode;
  overline: string;
  title: string;
}

/** Also sets the document's title. */
export function PageHeader({ overline, title, children }: PageHeaderProps) {
  return (
    <header className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3 print:hidden">
      <title>{`${title} · Sutura`}</title>
      <div className="min-w-0">
        <p className="font-medium text-[0.6875rem] text-accent-text uppercase tracking-wider">
          {overline}
        </p>
        <h1 className="wrap-anywhere font-medium font-serif text-title">
          {title}
        </h1>
      </div>
      {children ? (
        <div className="flex flex-wrap items-center gap-3">{children}</div>
      ) : null}
    </header>
  );
}
