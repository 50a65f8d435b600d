import type { CaseLog } from "@sutura/domain/cases";
import { Button } from "@/components/ui/button";
import { Dialog, DialogFooter } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";
import { CaseDetails } from "../case-details";

/** Resolves with the version to keep, or undefined when the user returns to the editor. */
export function chooseVersion(savedCase: CaseLog) {
  return presentDialog<"saved" | "edited">((close) => (
    <Dialog
      description="It changed while you were editing. This is what’s saved now. Which version do you want to keep?"
      onClose={close}
      title="This case was changed elsewhere"
    >
      <div className="rounded-tile border p-4">
        <p className="wrap-anywhere mb-3 font-medium text-base">
          {savedCase.procedure}
        </p>
        <CaseDetails caseLog={savedCase} />
      </div>
      <DialogFooter>
        <Button onClick={() => close("saved")} variant="secondary">
          Keep the saved version
        </Button>
        <Button onClick={() => close("edited")}>Keep my version</Button>
      </DialogFooter>
    </Dialog>
  ));
}
