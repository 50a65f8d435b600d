import type { Schemas } from "@sutura/api/types";
import { formatNumber } from "@sutura/domain/text";
import {
  CircleAlert,
  Clipboard,
  SquareCheckBig,
  UserCheck,
} from "lucide-react";
import { lazy, Suspense } from "react";
import { Card, CardHeader } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { StatisticCard } from "@/components/ui/statistic-card";
import type { DateRange } from "@/features/cases/date-range";
import { EmptyPeriod } from "@/features/cases/empty-period";

// Recharts is the page's largest dependency, so the rest of the page does not wait for it.
const CasesChart = lazy(async () => ({
  default: (await import("./cases-chart")).CasesChart,
}));

type Overview = Schemas["LogbookOverviewResponse"];

const TOTALS_GRID_CLASSES = "grid gap-4 sm:grid-cols-2 xl:grid-cols-4";
const CHARTS_GRID_CLASSES = "grid gap-4 lg:grid-cols-[8fr_5fr]";

function formatPercentage(
  ratio: number,
  maximumFractionDigits: number
): string {
  return ratio.toLocaleString("en", {
    style: "percent",
    maximumFractionDigits,
  });
}

function Totals({ totals }: Pick<Overview, "totals">) {
  const { caseCount, complicationCount, recordedOutcomeCount } = totals;
  const complications =
    recordedOutcomeCount > 0
      ? {
          value: formatPercentage(complicationCount / recordedOutcomeCount, 1),
          label: `Complications, ${formatNumber(complicationCount)} of ${formatNumber(recordedOutcomeCount)}`,
        }
      : { value: "–", label: "No outcomes recorded" };
  return (
    <div className={TOTALS_GRID_CLASSES}>
      <StatisticCard
        icon={Clipboard}
        label={caseCount === 1 ? "Case" : "Cases"}
        tone="primary"
        value={formatNumber(caseCount)}
      />
      <StatisticCard
        icon={UserCheck}
        label="As primary surgeon"
        tone="info"
        value={formatPercentage(totals.primaryCount / caseCount, 0)}
      />
      <StatisticCard icon={CircleAlert} tone="accent" {...complications} />
      <StatisticCard
        icon={SquareCheckBig}
        label="Signed off"
        tone="warning"
        value={formatNumber(totals.signedOffCount)}
      />
    </div>
  );
}

function TopProcedures({ topProcedures }: Pick<Overview, "topProcedures">) {
  const maxCaseCount = Math.max(
    ...topProcedures.map(({ caseCount }) => caseCount)
  );
  return (
    <Card>
      <CardHeader title="Top procedures" />
      <ol className="flex flex-col gap-3">
        {topProcedures.map(({ procedure, caseCount }) => (
          <li key={procedure}>
            <p className="mb-1 flex justify-between gap-4">
              <bdi className="truncate" title={procedure}>
                {procedure}
              </bdi>
              <span className="font-medium">{formatNumber(caseCount)}</span>
            </p>
            <div className="h-2 rounded-full bg-muted">
              <div
                className="h-full min-w-2 rounded-full bg-primary"
                style={{ width: formatPercentage(caseCount / maxCaseCount, 1) }}
              />
            </div>
          </li>
        ))}
      </ol>
    </Card>
  );
}

interface OverviewStatisticsProps {
  overview: Overview;
  range: DateRange;
}

export function OverviewStatistics({
  overview,
  range,
}: OverviewStatisticsProps) {
  if (overview.totals.caseCount === 0) {
    return (
      <Card className="p-0">
        <EmptyPeriod />
      </Card>
    );
  }
  return (
    <>
      <Totals totals={overview.totals} />
      <div className={CHARTS_GRID_CLASSES}>
        <Suspense fallback={<Skeleton className="h-72.5 rounded-card" />}>
          <CasesChart months={overview.months} range={range} />
        </Suspense>
        <TopProcedures topProcedures={overview.topProcedures} />
      </div>
    </>
  );
}

export function OverviewSkeleton() {
  return (
    <>
      <div className={TOTALS_GRID_CLASSES}>
        {["cases", "role", "complications", "sign-offs"].map((key) => (
          <Skeleton className="h-21.5 rounded-card" key={key} />
        ))}
      </div>
      <div className={CHARTS_GRID_CLASSES}>
        <Skeleton className="h-72.5 rounded-card" />
        <Skeleton className="h-72.5 rounded-card" />
      </div>
    </>
  );
}
