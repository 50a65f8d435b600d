import { EmptyState } from "@/components/ui/empty-state";

export function NoResults() {
  return (
    <EmptyState
      icon="search"
      message="Check the spelling, or try the start of another word in the name."
      title="No results"
    />
  );
}
