import {
  describeMatches,
  getMatchExcerpt,
  type IdentifierMatch,
} from "@sutura/domain/patient-identifiers";
import {
  createCheckedSubmitter,
  type IdentifierDecision,
  type IdentifierWarningOptions,
} from "@sutura/domain/submit-checked-texts";
import { Button } from "@/components/ui/button";
import { Dialog, DialogFooter } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";

interface MatchExcerptProps {
  match: IdentifierMatch;
  text: string;
}

function MatchExcerpt({ text, match }: MatchExcerptProps) {
  const excerpt = getMatchExcerpt(text, match);
  return (
    <li className="wrap-anywhere rounded-field bg-muted px-3.5 py-2.5">
      {excerpt.before}
      <mark className="rounded-md bg-warning-soft px-1 py-0.5 font-medium text-warning">
        {excerpt.matched}
      </mark>
      {excerpt.after}
    </li>
  );
}

interface IdentifierWarningProps extends IdentifierWarningOptions {
  onDecide: (decision?: IdentifierDecision) => void;
}

function IdentifierWarning({
  texts,
  matches,
  submitVerb,
  isCase,
  onDecide,
}: IdentifierWarningProps) {
  const isBlocking = isCase && matches.some((match) => match.isDefinite);
  return (
    <Dialog
      description={`What you wrote seems to include ${describeMatches(matches)}.${isBlocking ? " Cases can’t be saved with one." : ""}`}
      onClose={onDecide}
      title="This may identify a patient"
    >
      <ul className="flex flex-col gap-2">
        {matches.map((match) => (
          <MatchExcerpt
            key={`${match.field}:${match.start}`}
            match={match}
            text={texts[match.field] ?? ""}
          />
        ))}
      </ul>
      <DialogFooter>
        <Button onClick={() => onDecide()} variant="secondary">
          Edit
        </Button>
        <Button onClick={() => onDecide("remove")}>
          Remove {matches.length === 1 ? "it" : "them"} and {submitVerb}
        </Button>
        {isBlocking ? null : (
          <Button
            className="px-1"
            onClick={() => onDecide("confirm")}
            variant="link"
          >
            This doesn’t identify a patient
          </Button>
        )}
      </DialogFooter>
    </Dialog>
  );
}

export const submitCheckedTexts = createCheckedSubmitter((options) =>
  presentDialog<IdentifierDecision>((close) => (
    <IdentifierWarning {...options} onDecide={close} />
  ))
);
