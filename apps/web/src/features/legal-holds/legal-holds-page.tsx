import type { Schemas } from "@sutura/api/types";
import { getRouteApi } from "@tanstack/react-router";
import { Plus, Scale } from "lucide-react";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { createTableColumnHelper, DataTable } from "@/components/ui/data-table";
import { presentDialog } from "@/components/ui/dialog-host";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { Tag } from "@/components/ui/tag";
import { Timestamp } from "@/components/ui/timestamp";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import { LegalHoldDialog } from "./legal-hold-dialog";

type LegalHold = Schemas["LegalHoldResponse"];

const route = getRouteApi("/_app/_shell/staff/legal-holds");

function ReleaseButton({ legalHold }: { legalHold: LegalHold }) {
  const release = api.useMutation(
    "delete",
    "/staff/legal-holds/{legal_hold_id}",
    {
      onSuccess: () => invalidateRoutes("/staff/legal-holds"),
    }
  );

  async function confirmRelease() {
    const isConfirmed = await confirmAction({
      title: "Release this hold?",
      message: legalHold.email
        ? "The member’s cases will be erased if their account is deleted."
        : "The cases that it keeps will be erased now. This can’t be undone.",
      confirmLabel: "Release hold",
      isDestructive: true,
    });
    if (isConfirmed) {
      release.mutate({ params: { path: { legal_hold_id: legalHold.id } } });
    }
  }

  return (
    <Button
      isLoading={release.isPending}
      onClick={confirmRelease}
      size="small"
      variant="secondary"
    >
      Release
    </Button>
  );
}

const columnHelper = createTableColumnHelper<LegalHold>();

const COLUMNS = columnHelper.columns([
  columnHelper.display({
    header: "Account",
    cell: ({ row }) => row.original.email ?? <Tag>Erased, cases kept</Tag>,
    meta: { className: "wrap-anywhere w-2/5" },
  }),
  columnHelper.accessor("reason", {
    header: "Reason",
    meta: { className: "wrap-anywhere" },
  }),
  columnHelper.display({
    header: "Set",
    cell: ({ row }) => <Timestamp isDateOnly time={row.original.createdAt} />,
    meta: { className: "whitespace-nowrap text-muted-foreground" },
  }),
  columnHelper.display({
    id: "actions",
    header: () => <span className="sr-only">Actions</span>,
    cell: ({ row }) => <ReleaseButton legalHold={row.original} />,
    meta: { className: "w-0" },
  }),
]);

export function LegalHoldsPage() {
  const { cursor } = route.useSearch();
  const legalHoldsQuery = api.useQuery("get", "/staff/legal-holds", {
    params: { query: { cursor } },
  });

  return (
    <>
      <PageHeader overline="Staff console" title="Legal holds">
        <Button
          icon={Plus}
          onClick={() =>
            presentDialog((close) => <LegalHoldDialog onClose={close} />)
          }
        >
          New hold
        </Button>
      </PageHeader>
      <DataTable
        columns={COLUMNS}
        emptyState={
          <EmptyState
            icon={Scale}
            message="Set one when the law requires a member’s cases to outlive their account."
            title="No legal holds"
          />
        }
        label="Legal holds"
        query={legalHoldsQuery}
      />
    </>
  );
}
