import type { Schemas } from "@sutura/api/types";
import { ORGANIZATION_TYPE_LABELS } from "@sutura/domain/community";
import { toSearchQuery } from "@sutura/domain/search";
import { formatCount, formatNumber } from "@sutura/domain/text";
import { keepPreviousData } from "@tanstack/react-query";
import { Award, Search, UserPlus, Users } from "lucide-react";
import { Button } from "@/components/ui/button";
import {
  createTableColumnHelper,
  DataTable,
  ROW_LINK_CLASSES,
} from "@/components/ui/data-table";
import { EmptyState } from "@/components/ui/empty-state";
import { Tag } from "@/components/ui/tag";
import { api } from "@/lib/api/client";
import { openAdminsDialog } from "./admins-dialog";
import { openOrganizationDialog } from "./organization-dialog";
import { OrganizationLogo } from "./organization-logo";

const columnHelper = createTableColumnHelper<Schemas["OrganizationResponse"]>();

const COLUMNS = columnHelper.columns([
  columnHelper.accessor("name", {
    header: "Organization",
    cell: ({ row: { original: organization } }) => (
      <div className="flex items-center gap-3 py-1.5">
        <OrganizationLogo className="size-11" logoUrl={organization.logoUrl} />
        <div className="wrap-anywhere min-w-32">
          <button
            aria-label={`Edit ${organization.name}`}
            className={ROW_LINK_CLASSES}
            onClick={() => openOrganizationDialog(organization)}
            type="button"
          >
            {organization.name}
          </button>
          <p className="line-clamp-1 text-caption text-muted-foreground">
            {organization.description}
          </p>
        </div>
      </div>
    ),
  }),
  columnHelper.accessor("type", {
    header: "Type",
    meta: { className: "max-lg:hidden" },
    cell: ({ getValue }) => (
      <Tag tone="info">{ORGANIZATION_TYPE_LABELS[getValue()]}</Tag>
    ),
  }),
  columnHelper.accessor("memberCount", {
    header: "Members",
    cell: ({ getValue }) => formatNumber(getValue()),
  }),
  columnHelper.accessor("adminIds", {
    header: "Admins",
    meta: { className: "w-0" },
    cell({ row: { original: organization } }) {
      const adminCount = organization.adminIds.length;
      return (
        <Button
          className="relative"
          icon={adminCount > 0 ? Users : UserPlus}
          onClick={() => openAdminsDialog(organization)}
          size="small"
          variant="secondary"
        >
          {adminCount > 0 ? formatCount(adminCount, "admin") : "Add an admin"}
        </Button>
      );
    },
  }),
]);

interface OrganizationTableProps {
  cursor?: string;
  searchText?: string;
}

export function OrganizationTable({
  searchText = "",
  cursor,
}: OrganizationTableProps) {
  const searchQuery = toSearchQuery(searchText);
  const organizationsQuery = api.useQuery(
    "get",
    "/staff/organizations",
    { params: { query: { q: searchQuery, cursor } } },
    { placeholderData: keepPreviousData }
  );

  return (
    <DataTable
      columns={COLUMNS}
      emptyState={
        searchQuery ? (
          <EmptyState
            icon={Search}
            message="Try the start of another word in the name."
            title="No results"
          />
        ) : (
          <EmptyState
            icon={Award}
            message="Create one for a hospital, university or society, then appoint its admins."
            title="No organizations yet"
          />
        )
      }
      label="Organizations"
      query={organizationsQuery}
    />
  );
}
