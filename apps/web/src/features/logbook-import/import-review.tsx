import { hasErrorCode } from "@sutura/api/api-error";
import { getErrorMessage } from "@sutura/domain/error-messages";
import { formatCount, formatNumber } from "@sutura/domain/text";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { Check, Copy, FileX, TriangleAlert } from "lucide-react";
import { useId, useState } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import {
  QueryFallback,
  type QueryStatus,
} from "@/components/ui/query-fallback";
import { StatisticCard } from "@/components/ui/statistic-card";
import { showToast } from "@/components/ui/toast";
import { invalidateCases } from "@/features/cases/case-queries";
import { ColumnMapping } from "./column-mapping";
import { ExampleCases } from "./example-cases";
import { DateOrderQuestion, SheetQuestion } from "./file-questions";
import {
  fetchPreview,
  type ImportOptions,
  importLogbook,
  type PreviewSectionProps,
} from "./import-requests";
import { IdentifierConfirmation, ProblemList } from "./problem-list";
import { OutcomeMapping, RoleMapping } from "./value-mapping";

function PreviewSections(props: PreviewSectionProps) {
  const { counts, dateOrder, problems, examples } = props.preview;
  return (
    <>
      <SheetQuestion {...props} />
      <DateOrderQuestion {...props} />
      {dateOrder ? (
        <>
          <div aria-live="polite" className="grid gap-4 sm:grid-cols-3">
            <StatisticCard
              icon={Check}
              label="Ready to import"
              tone="primary"
              value={formatNumber(counts.newCount)}
            />
            <StatisticCard
              icon={Copy}
              label="Already logged"
              tone="info"
              value={formatNumber(counts.duplicateCount)}
            />
            <StatisticCard
              icon={TriangleAlert}
              label="With a problem"
              tone={counts.problemCount > 0 ? "warning" : "muted"}
              value={formatNumber(counts.problemCount)}
            />
          </div>
          <ProblemList problems={problems} />
          <IdentifierConfirmation {...props} />
        </>
      ) : null}
      <div className="grid items-start gap-4 xl:grid-cols-2">
        <ColumnMapping {...props} />
        <div className="flex min-w-0 flex-col gap-4">
          <RoleMapping {...props} />
          <OutcomeMapping {...props} />
        </div>
      </div>
      {dateOrder ? <ExampleCases examples={examples} /> : null}
    </>
  );
}

interface PreviewFallbackProps {
  onClose: () => void;
  /** Set when the user has chosen the sheet, so that the workbook has another that can be previewed. */
  onSheetReset: (() => void) | undefined;
  query: QueryStatus;
}

function PreviewFallback({
  query,
  onClose,
  onSheetReset,
}: PreviewFallbackProps) {
  return (
    <Card>
      {hasErrorCode(
        query.error,
        "logbook_too_large",
        "logbook_unreadable",
        "logbook_empty"
      ) ? (
        <EmptyState
          icon={FileX}
          message={getErrorMessage(query.error)}
          title={`This ${onSheetReset ? "sheet" : "file"} can’t be imported`}
          tone="destructive"
        >
          {onSheetReset ? (
            <Button onClick={onSheetReset}>Choose another sheet</Button>
          ) : null}
          <Button onClick={onClose} variant="secondary">
            Try another file
          </Button>
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
}

interface ImportReviewProps {
  file: File;
  onClose: () => void;
}

export function ImportReview({ file, onClose }: ImportReviewProps) {
  const reviewId = useId();
  const [options, setOptions] = useState<ImportOptions>({});
  const previewQuery = useQuery({
    queryKey: ["import-preview", reviewId, options],
    queryFn: ({ signal }) => fetchPreview(file, options, signal),
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  const importCases = useMutation({
    mutationFn: () => importLogbook(file, options),
    async onSuccess({ newCount }) {
      await invalidateCases();
      showToast(`${formatCount(newCount, "case")} imported.`);
      onClose();
    },
  });
  const preview = previewQuery.data;
  const readyCount = preview?.dateOrder ? preview.counts.newCount : 0;

  /** Any other change can expose text that the user has not checked, so it withdraws their confirmation. */
  function changeOptions(changes: ImportOptions) {
    setOptions({ ...options, confirmNoIdentifiers: false, ...changes });
  }

  function resetSheet() {
    changeOptions({ sheetName: null, columnFields: null, dateOrder: null });
  }

  return (
    <>
      <PageHeader
        overline="Import preview · nothing is saved yet"
        title={file.name}
      >
        <Button
          disabled={importCases.isPending}
          onClick={onClose}
          variant="secondary"
        >
          Cancel
        </Button>
        <Button
          disabled={readyCount === 0}
          icon={Check}
          isLoading={previewQuery.isFetching || importCases.isPending}
          onClick={() => importCases.mutate()}
        >
          Import {readyCount > 0 ? formatCount(readyCount, "case") : "cases"}
        </Button>
      </PageHeader>
      {preview &&
      (options.sheetName ?? preview.sheetName) === preview.sheetName ? (
        <PreviewSections
          onChange={changeOptions}
          options={options}
          preview={preview}
        />
      ) : (
        <PreviewFallback
          onClose={onClose}
          onSheetReset={options.sheetName ? resetSheet : undefined}
          query={previewQuery}
        />
      )}
    </>
  );
}
