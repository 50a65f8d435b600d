import { type ReactNode, useEffect, useRef } from "react";
import { Button } from "@/components/ui/button";
import { QueryFallback } from "@/components/ui/query-fallback";
import type { ReviewQueue } from "./use-review-queue";

interface QueueRowProps {
  children: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

function QueueRow({ isSelected, onSelect, children }: QueueRowProps) {
  const buttonRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    const button = buttonRef.current;
    if (isSelected && button) {
      button.scrollIntoView({ block: "nearest" });
      if (button.closest("ul")?.matches(":focus-within")) {
        button.focus();
      }
    }
  }, [isSelected]);

  return (
    <li>
      <button
        aria-current={isSelected}
        className="flex w-full scroll-my-16 items-center justify-between gap-2 rounded-tile p-2.5 -outline-offset-2 hover:bg-muted/50 aria-[current=true]:bg-muted"
        onClick={onSelect}
        ref={buttonRef}
        // J and K move between rows, so that Tab need not pass 200 of them to reach the details.
        tabIndex={isSelected ? 0 : -1}
        type="button"
      >
        {children}
      </button>
    </li>
  );
}

export interface QueueListProps<Item extends { id: string }> {
  label: string;
  queue: ReviewQueue<Item>;
  renderItem: (item: Item) => ReactNode;
}

export function QueueList<Item extends { id: string }>({
  label,
  queue: { query, items, selectedId, selectItem },
  renderItem,
}: QueueListProps<Item>) {
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (items.length === 0) {
    return (
      <p className="p-6 text-center text-caption text-muted-foreground">
        No {label.toLowerCase()}
      </p>
    );
  }
  return (
    <>
      <ul aria-label={label}>
        {items.map((item) => (
          <QueueRow
            isSelected={item.id === selectedId}
            key={item.id}
            onSelect={() => selectItem(item)}
          >
            {renderItem(item)}
          </QueueRow>
        ))}
      </ul>
      {query.hasNextPage ? (
        <Button
          className="w-full"
          isLoading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
          variant="link"
        >
          {query.isFetchNextPageError
            ? "Couldn’t load more. Retry"
            : "Show more"}
        </Button>
      ) : null}
    </>
  );
}
