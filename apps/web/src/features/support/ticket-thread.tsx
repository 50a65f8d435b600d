import { listTicketMessages, SUPPORT_TEAM_NAME } from "@sutura/domain/support";
import { Timestamp } from "@/components/ui/timestamp";
import { AttachmentList } from "@/features/cases/attachment-list";
import { cn } from "@/lib/class-names";
import type { StaffTicket } from "./ticket-queries";

export function TicketThread({ ticket }: { ticket: StaffTicket }) {
  return (
    // A reversed column starts scrolled to the latest message.
    <div className="flex min-h-0 flex-1 flex-col-reverse overflow-y-auto">
      <ol aria-label="Messages" className="mb-auto flex flex-col gap-4 p-1">
        {listTicketMessages(ticket).map(({ id, by, text, at, screenshot }) => (
          <li
            className={cn(
              "flex max-w-4/5 flex-col gap-1.5",
              by === "staff" ? "items-end self-end" : "items-start"
            )}
            key={id}
          >
            <p className="px-1 text-muted-foreground text-xs">
              <bdi>
                {by === "staff" ? SUPPORT_TEAM_NAME : ticket.user.displayName}
              </bdi>{" "}
              · <Timestamp time={at} />
            </p>
            <p
              className={cn(
                "wrap-anywhere whitespace-pre-wrap rounded-tile px-4 py-3 leading-relaxed",
                by === "staff"
                  ? "bg-primary text-primary-foreground"
                  : "bg-muted"
              )}
              dir="auto"
            >
              {text}
            </p>
            {screenshot ? <AttachmentList media={[screenshot]} /> : null}
          </li>
        ))}
      </ol>
    </div>
  );
}
