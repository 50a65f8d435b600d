import {
  describeMatches,
  getMatchExcerpt,
  type IdentifierMatch,
} from "@sutura/domain/patient-identifiers";
import type {
  IdentifierDecision,
  IdentifierWarningOptions,
} from "@sutura/domain/submit-checked-texts";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { presentSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

const MAX_EXCERPT_COUNT = 3;

function MatchExcerpt({
  text,
  match,
}: {
  text: string;
  match: IdentifierMatch;
}) {
  const { before, matched, after } = getMatchExcerpt(text, match);
  return (
    <View className="rounded-field bg-muted px-3.5 py-2.5">
      <Text>
        {before}
        <Text
          className="rounded-md bg-warning-soft"
          color="warning"
          variant="bodyStrong"
        >
          {matched}
        </Text>
        {after}
      </Text>
    </View>
  );
}

export function warnAboutIdentifiers({
  texts,
  matches,
  submitVerb,
  isCase = false,
}: IdentifierWarningOptions): Promise<IdentifierDecision> {
  const canConfirm = !(isCase && matches.some((match) => match.isDefinite));
  return presentSheet({
    title: "This may identify a patient",
    icon: <IconTile icon="alert-triangle" tone="warning" />,
    renderContent: (close) => (
      <>
        <Text color="muted-foreground">
          What you wrote seems to include {describeMatches(matches)}.
          {canConfirm ? "" : " Cases can’t be saved with one."}
        </Text>
        {matches.slice(0, MAX_EXCERPT_COUNT).map((match) => (
          <MatchExcerpt
            key={`${match.field}:${match.start}`}
            match={match}
            text={texts[match.field] ?? ""}
          />
        ))}
        <Button
          label={`Remove ${matches.length === 1 ? "it" : "them"} and ${submitVerb}`}
          onPress={() => close("remove")}
        />
        <Button label="Edit" onPress={close} variant="secondary" />
        {canConfirm ? (
          <Button
            isCompact
            label="This doesn’t identify a patient"
            onPress={() => close("confirm")}
            variant="link"
          />
        ) : null}
      </>
    ),
  });
}
