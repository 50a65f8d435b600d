import { CASE_ROLE_LABELS, CASE_ROLES } from "@sutura/domain/cases";
import { formatNumber } from "@sutura/domain/text";
import { monthsInYear } from "date-fns/constants";
import {
  Bar,
  BarStack,
  ComposedChart,
  Line,
  Tooltip,
  XAxis,
  YAxis,
} from "recharts";
import { Card, CardHeader } from "@/components/ui/card";
import type { DateRange } from "@/features/cases/date-range";
import {
  buildChartBuckets,
  type ChartBucket,
  type MonthCounts,
} from "./chart-buckets";

const ROLE_COLORS = {
  primary: "var(--primary)",
  assistant: "var(--accent)",
  observer: "var(--input)",
};
const LABEL_STYLE = { fill: "var(--muted-foreground)", fontSize: 12 };

interface RoleLegendProps {
  bucket?: ChartBucket;
}

function RoleLegend({ bucket }: RoleLegendProps) {
  return CASE_ROLES.map((role) => (
    <span
      className="flex items-center gap-1.5 text-caption text-muted-foreground"
      key={role}
    >
      <span
        className="size-2 rounded-full"
        style={{ backgroundColor: ROLE_COLORS[role] }}
      />
      {CASE_ROLE_LABELS[role]}
      {bucket ? (
        <span className="ml-auto pl-4 font-medium text-foreground">
          {formatNumber(bucket[`${role}Count`])}
        </span>
      ) : null}
    </span>
  ));
}

interface CasesChartProps {
  months: MonthCounts[];
  range: DateRange;
}

export function CasesChart({ months, range }: CasesChartProps) {
  const { unit, buckets } = buildChartBuckets(months, range);
  const hasUniqueMonthNames =
    unit === "month" && buckets.length <= monthsInYear;

  return (
    <Card className="flex flex-col pb-3">
      <CardHeader className="mb-0" title={`Cases by ${unit}`}>
        <div className="flex gap-3">
          <RoleLegend />
        </div>
      </CardHeader>
      <div aria-hidden className="relative min-h-58 flex-1">
        <div className="absolute inset-0">
          <ComposedChart
            accessibilityLayer={false}
            barCategoryGap="15%"
            data={buckets}
            height="100%"
            margin={{ top: 24 }}
            responsive
            width="100%"
          >
            <XAxis
              axisLine={false}
              dataKey="label"
              interval="equidistantPreserveStart"
              tick={LABEL_STYLE}
              tickFormatter={(label: string) =>
                hasUniqueMonthNames ? label.slice(0, "MMM".length) : label
              }
              tickLine={false}
            />
            <YAxis domain={[0, "dataMax"]} hide />
            <Tooltip
              content={({ label }) => (
                <div className="rounded-tile border bg-card px-3.5 py-2.5 shadow-overlay">
                  <p className="mb-1 font-medium">{label}</p>
                  <RoleLegend
                    bucket={buckets.find((bucket) => bucket.label === label)}
                  />
                </div>
              )}
              cursor={false}
              isAnimationActive={false}
            />
            <BarStack radius={7}>
              {CASE_ROLES.map((role) => (
                <Bar
                  dataKey={`${role}Count`}
                  fill={ROLE_COLORS[role]}
                  isAnimationActive={false}
                  key={role}
                  maxBarSize={56}
                />
              ))}
            </BarStack>
            {/* An invisible line carries the totals, because a bar of zero height has no label. */}
            <Line
              activeDot={false}
              dataKey="caseCount"
              dot={false}
              isAnimationActive={false}
              label={{ ...LABEL_STYLE, position: "top" }}
              stroke="none"
            />
          </ComposedChart>
        </div>
      </div>
      <ul className="sr-only">
        {buckets.map((bucket) => (
          <li key={bucket.label}>
            {bucket.label}: <RoleLegend bucket={bucket} />
          </li>
        ))}
      </ul>
    </Card>
  );
}
