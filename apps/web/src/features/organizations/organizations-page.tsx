import { getRouteApi } from "@tanstack/react-router";
import { Plus } from "lucide-react";
import { Button } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import { SearchInput } from "@/components/ui/search-input";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useUpdateFilters } from "@/lib/search-params";
import { openOrganizationDialog } from "./organization-dialog";
import { OrganizationTable } from "./organization-table";
import { OwnerlessGroupTable } from "./ownerless-group-table";

const route = getRouteApi("/_app/_shell/staff/organizations");

const VIEWS = [
  { value: "organizations", label: "Organizations" },
  { value: "groups", label: "Groups without an owner" },
] as const;

export function OrganizationsPage() {
  const { view = "organizations", q: searchText, cursor } = route.useSearch();
  const updateFilters = useUpdateFilters();

  return (
    <>
      <PageHeader overline="Staff console" title="Organizations">
        <Button icon={Plus} onClick={() => openOrganizationDialog()}>
          New organization
        </Button>
      </PageHeader>
      <div className="flex flex-wrap justify-between gap-3">
        <SegmentedControl
          label="Show"
          onChange={(selectedView) => updateFilters({ view: selectedView })}
          options={VIEWS}
          value={view}
        />
        {view === "organizations" ? (
          <SearchInput
            className="w-72"
            label="Search by name"
            onChange={(text) => updateFilters({ q: text })}
            value={searchText}
          />
        ) : null}
      </div>
      {view === "organizations" ? (
        <OrganizationTable cursor={cursor} searchText={searchText} />
      ) : (
        <OwnerlessGroupTable cursor={cursor} />
      )}
    </>
  );
}
