import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";
import { ProviderSearch } from "@/features/provider-search/provider-search";

/** Resolves with the chosen Provider's id, or undefined when dismissed. */
export function chooseReviewer(): Promise<string | undefined> {
  return presentDialog<string>((close) => (
    <Dialog
      description="They see this case only, until you withdraw access."
      onClose={close}
      title="Choose a reviewer"
    >
      <ProviderSearch
        renderAction={(user) => (
          <Button
            aria-label={`Choose ${user.displayName}`}
            onClick={() => close(user.id)}
            size="small"
          >
            Choose
          </Button>
        )}
      />
    </Dialog>
  ));
}
