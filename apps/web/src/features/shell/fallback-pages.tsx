import { type ErrorComponentProps, Link } from "@tanstack/react-router";
import { Compass } from "lucide-react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/query-fallback";

export function HomeButton() {
  return (
    <Button asChild>
      <Link to="/">Go to the home page</Link>
    </Button>
  );
}

export function NotFoundPage() {
  return (
    <div className="flex min-h-[80dvh]">
      <EmptyState
        icon={Compass}
        message="The link may be mistyped, or the page may have moved."
        title="Page not found"
      >
        <HomeButton />
      </EmptyState>
    </div>
  );
}

/** Retry reloads the document, which also recovers from a chunk that a newer release has replaced. */
export function ErrorPage({ error }: ErrorComponentProps) {
  return (
    <div className="flex min-h-[80dvh]">
      <ErrorState error={error} onRetry={() => window.location.reload()} />
    </div>
  );
}
