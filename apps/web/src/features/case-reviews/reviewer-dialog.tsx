import { keepPreviousData } from "@tanstack/react-query";
import { Search } from "lucide-react";
import { useState } from "react";
import { presentDialog } from "@/components/ui/confirm";
import { Dialog } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SearchInput } from "@/components/ui/search-input";
import { UserRow } from "@/components/ui/user-name";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";

interface ReviewerDialogProps {
  onClose: (reviewerId?: string) => void;
}

function ProviderResults({ q, onClose }: ReviewerDialogProps & { q: string }) {
  const currentUser = useCurrentUser();
  const searchQuery = api.useQuery(
    "get",
    "/search/users",
    { params: { query: { q, isVerifiedOnly: true } } },
    { placeholderData: keepPreviousData }
  );
  const providers = searchQuery.data?.items.filter(
    ({ id }) => id !== currentUser.id
  );

  if (!providers) {
    return <QueryFallback query={searchQuery} />;
  }
  if (providers.length === 0) {
    return (
      <EmptyState
        icon={Search}
        message="Type at least 2 letters of a verified Provider’s name."
        title="No results"
      />
    );
  }
  return providers.map((provider) => (
    <button
      className="w-full rounded-tile p-2 -outline-offset-2 hover:bg-muted"
      key={provider.id}
      onClick={() => onClose(provider.id)}
      type="button"
    >
      <UserRow caption={provider.headline} user={provider} />
    </button>
  ));
}

function ReviewerDialog({ onClose }: ReviewerDialogProps) {
  const [searchText, setSearchText] = useState<string>();
  return (
    <Dialog
      description="They see this case only, until you withdraw access."
      onClose={onClose}
      title="Choose a reviewer"
    >
      <SearchInput
        label="Search people"
        onChange={setSearchText}
        value={searchText}
      />
      <div className="h-80 overflow-y-auto">
        {searchText ? (
          <ProviderResults onClose={onClose} q={searchText} />
        ) : (
          <EmptyState
            icon={Search}
            message="Any verified Provider can review a case."
            title="Search by name"
          />
        )}
      </div>
    </Dialog>
  );
}

/** Resolves with the chosen Provider's id, or undefined when dismissed. */
export function chooseReviewer(): Promise<string | undefined> {
  return presentDialog<string>((close) => <ReviewerDialog onClose={close} />);
}
