import { formatNumber } from "@sutura/domain/text";
import { formatDistanceToNowStrict } from "date-fns";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { cn } from "@/lib/class-names";
import { QueueList, type QueueListProps } from "./queue-list";

/** In a narrow window the page scrolls, and the decision buttons stay in view. */
export const DECISION_BAR_CLASSES =
  "sticky bottom-0 flex flex-wrap items-center justify-end gap-3 bg-card max-lg:border-t max-lg:py-3";

/** Returns a page's overline, such as "37 pending · oldest 3 days". */
export function formatQueueSummary(
  statusName: string,
  count?: number,
  oldestTime?: string | null
): string {
  return count && oldestTime
    ? `${formatNumber(count)} ${statusName} · oldest ${formatDistanceToNowStrict(oldestTime, { roundingMethod: "floor" })}`
    : "Staff console";
}

/** actionsByKey adds to the keys that every queue has. */
export function ShortcutHints({
  actionsByKey,
}: {
  actionsByKey: Record<string, string>;
}) {
  return (
    <p className="mr-auto flex flex-wrap gap-x-3 gap-y-1 text-muted-foreground text-xs">
      {Object.entries({ J: "next", K: "previous", ...actionsByKey }).map(
        ([key, action]) => (
          <span className="flex items-center gap-1.5" key={key}>
            <kbd className="min-w-5 rounded-md border bg-muted px-1 text-center font-medium font-sans leading-5">
              {key}
            </kbd>
            {action}
          </span>
        )
      )}
    </p>
  );
}

function DetailsSkeleton() {
  return (
    <>
      <Skeleton className="h-7 w-48" />
      <Skeleton className="h-4 w-72" />
      <Skeleton className="min-h-72 flex-1 rounded-tile" />
    </>
  );
}

interface QueueLayoutProps<Item extends { id: string }>
  extends QueueListProps<Item> {
  emptyState: ReactNode;
  filters: ReactNode;
  header: ReactNode;
  renderDetails: (selectedId: string) => ReactNode;
}

/** A full-height page with a queue beside its selected item. */
export function QueueLayout<Item extends { id: string }>({
  header,
  filters,
  emptyState,
  renderDetails,
  ...listProps
}: QueueLayoutProps<Item>) {
  const { query, items, selectedId } = listProps.queue;
  const isEmpty = query.isSuccess && items.length === 0;
  const placeholder = isEmpty ? emptyState : <DetailsSkeleton />;
  // The list's error then takes the whole width, instead of sitting beside a blank card.
  const hasDetails = Boolean(selectedId) || !query.isLoadingError;
  return (
    <div className="flex flex-col gap-4 lg:h-[calc(100dvh-3rem)]">
      {header}
      <div className="grid min-h-0 flex-1 gap-4 lg:grid-cols-[minmax(19rem,35%)_minmax(0,1fr)]">
        <Card
          className={cn(
            "flex min-h-0 flex-col gap-2.5 p-2.5",
            hasDetails ? "max-lg:max-h-72" : "col-span-full"
          )}
        >
          {filters}
          <div className="min-h-0 flex-1 overflow-y-auto">
            <QueueList {...listProps} />
          </div>
        </Card>
        {hasDetails ? (
          <Card
            aria-label="Details"
            className="flex min-h-0 flex-col gap-3"
            key={selectedId}
          >
            {selectedId ? renderDetails(selectedId) : placeholder}
          </Card>
        ) : null}
      </div>
    </div>
  );
}
