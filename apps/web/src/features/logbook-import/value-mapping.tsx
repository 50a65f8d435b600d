import { CASE_ROLE_LABELS } from "@sutura/domain/cases";
import { formatCount } from "@sutura/domain/text";
import { Card, CardHeader } from "@/components/ui/card";
import { buildOptions } from "@/components/ui/input";
import { OUTCOME_OPTIONS } from "@/features/cases/outcome-options";
import type { PreviewSectionProps } from "./import-requests";
import { MappingRow } from "./mapping-row";

export function RoleMapping({
  preview,
  options,
  onChange,
}: PreviewSectionProps) {
  const corrections = new Map(Object.entries(options.roles ?? {}));
  return (
    <Card aria-label="Roles">
      <CardHeader className="mb-1" title="Roles" />
      {preview.roles.map(({ text, rowCount, role }) => {
        const value = corrections.has(text) ? corrections.get(text) : role;
        return (
          <MappingRow
            aria-invalid={!value}
            caption={formatCount(rowCount, "row")}
            emptyLabel="Skip these rows"
            key={text}
            label={text || "No role given"}
            onChange={(newRole) =>
              onChange({ roles: { ...options.roles, [text]: newRole ?? null } })
            }
            options={buildOptions(CASE_ROLE_LABELS)}
            value={value}
          />
        );
      })}
    </Card>
  );
}

export function OutcomeMapping({
  preview,
  options,
  onChange,
}: PreviewSectionProps) {
  const corrections = new Map(Object.entries(options.outcomes ?? {}));

  /** Without a value, text is unmatched again, which skips its rows. */
  function changeOutcome(
    text: string,
    value: (typeof OUTCOME_OPTIONS)[number]["value"] | undefined
  ) {
    const outcomes = new Map(corrections);
    if (value) {
      outcomes.set(text, value === "not_recorded" ? null : value);
    } else {
      outcomes.delete(text);
    }
    onChange({ outcomes: Object.fromEntries(outcomes) });
  }

  if (preview.outcomes.length === 0) {
    return null;
  }
  return (
    <Card aria-label="Outcomes">
      <CardHeader className="mb-1" title="Outcomes" />
      {preview.outcomes.map(({ text, rowCount, outcome, isRecognized }) => {
        const isMatched = isRecognized || corrections.has(text);
        const value = corrections.has(text) ? corrections.get(text) : outcome;
        return (
          <MappingRow
            aria-invalid={!isMatched}
            caption={formatCount(rowCount, "row")}
            emptyLabel={isRecognized ? undefined : "Skip these rows"}
            key={text}
            label={text}
            onChange={(newValue) => changeOutcome(text, newValue)}
            options={OUTCOME_OPTIONS}
            value={isMatched ? (value ?? "not_recorded") : undefined}
          />
        );
      })}
    </Card>
  );
}
