import { formatCalendarDate } from "@sutura/domain/time";
import { CalendarDays, type LucideIcon, Sheet } from "lucide-react";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { buildOptions, Select } from "@/components/ui/input";
import { FilterChips } from "@/components/ui/segmented-control";
import type { PreviewSectionProps } from "./import-requests";

interface QuestionCardProps {
  children: ReactNode;
  icon: LucideIcon;
  message: string;
  title: string;
}

function QuestionCard({ icon, title, message, children }: QuestionCardProps) {
  return (
    <Card className="flex flex-wrap items-center gap-3 p-4">
      <IconTile icon={icon} tone="warning" />
      <div className="min-w-64 flex-1">
        <h2 className="font-medium text-base">{title}</h2>
        <p className="text-caption text-muted-foreground">{message}</p>
      </div>
      {children}
    </Card>
  );
}

export function SheetQuestion({
  preview,
  options,
  onChange,
}: PreviewSectionProps) {
  if (preview.sheetNames.length < 2) {
    return null;
  }
  return (
    <QuestionCard
      icon={Sheet}
      message="Sheets are imported one at a time."
      title={`This workbook has ${preview.sheetNames.length} sheets`}
    >
      <Select
        aria-label="Sheet"
        className="w-64"
        onChange={(sheetName) =>
          onChange({ sheetName, columnFields: null, dateOrder: null })
        }
        options={preview.sheetNames.map((name) => ({
          label: name,
          value: name,
        }))}
        value={options.sheetName ?? preview.sheetName}
      />
    </QuestionCard>
  );
}

function describeOrder(label: string, date: string | null): string {
  return date ? `${label}: ${formatCalendarDate(date, "d MMMM")}` : label;
}

export function DateOrderQuestion({
  preview,
  options,
  onChange,
}: PreviewSectionProps) {
  if (!preview.ambiguousDate) {
    return null;
  }
  const { text, dayFirst, monthFirst } = preview.ambiguousDate;
  return (
    <QuestionCard
      icon={CalendarDays}
      message="The dates in this file can be read in two ways. Your choice applies to all of them."
      title={`Which date is ${text}?`}
    >
      <FilterChips
        label="Date order"
        onChange={(dateOrder) => onChange({ dateOrder })}
        options={buildOptions({
          day_first: describeOrder("Day first", dayFirst),
          month_first: describeOrder("Month first", monthFirst),
        })}
        value={options.dateOrder ?? preview.dateOrder}
      />
    </QuestionCard>
  );
}
