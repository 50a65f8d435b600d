import { useLocation, useNavigate } from "@tanstack/react-router";
import { ChevronLeft, ChevronRight } from "lucide-react";
import { Button } from "./button";

declare module "@tanstack/react-router" {
  interface HistoryState {
    /** Keyset pages link only forwards, so the history entry keeps the cursors of the earlier pages. */
    previousCursors?: (string | undefined)[];
  }
}

interface PaginationProps {
  isDisabled?: boolean;
  nextCursor: string | null | undefined;
}

/** Moves the `cursor` search parameter through a list. */
export function Pagination({
  nextCursor,
  isDisabled = false,
}: PaginationProps) {
  const navigate = useNavigate();
  const { search, state } = useLocation();
  const { previousCursors = [] } = state;
  const isOpenedFromLink =
    Boolean(search.cursor) && previousCursors.length === 0;

  function openPage(
    cursor: string | undefined,
    cursors: typeof previousCursors
  ) {
    navigate({
      to: ".",
      search: (current) => ({ ...current, cursor }),
      state: { previousCursors: cursors },
    });
  }

  if (!(search.cursor || nextCursor)) {
    return null;
  }
  return (
    <nav
      aria-label="Pages"
      className="flex items-center justify-end gap-2 border-t px-3 pt-3 pb-1"
    >
      {isOpenedFromLink ? null : (
        <span className="mr-auto text-caption text-muted-foreground">
          Page {previousCursors.length + 1}
        </span>
      )}
      <Button
        disabled={!search.cursor}
        icon={ChevronLeft}
        onClick={() =>
          openPage(previousCursors.at(-1), previousCursors.slice(0, -1))
        }
        size="small"
        variant="secondary"
      >
        {isOpenedFromLink ? "First page" : "Previous"}
      </Button>
      <Button
        // Unlike disabled, this keeps the keyboard focus while a page loads.
        aria-disabled={isDisabled}
        disabled={!nextCursor}
        onClick={() => {
          if (nextCursor && !isDisabled) {
            openPage(nextCursor, [...previousCursors, search.cursor]);
          }
        }}
        size="small"
        variant="secondary"
      >
        Next
        <ChevronRight className="size-4" />
      </Button>
    </nav>
  );
}
