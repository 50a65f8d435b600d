import { zodResolver } from "@hookform/resolvers/zod";
import { Calendar } from "lucide-react";
import { Popover } from "radix-ui";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { useUpdateFilters } from "@/lib/search-params";
import {
  type DateRange,
  type DateSelection,
  formatDateRange,
  PERIOD_LABELS,
} from "./date-range";
import { type DateRangeSearch, PERIODS } from "./search-schemas";

const optionalDateSchema = z
  .string()
  .transform((date) => date || undefined)
  .pipe(z.iso.date("Check this date.").optional());

const customRangeSchema = z
  .object({ dateFrom: optionalDateSchema, dateTo: optionalDateSchema })
  .refine(
    ({ dateFrom, dateTo }) => !(dateFrom && dateTo) || dateFrom <= dateTo,
    {
      path: ["dateTo"],
      message: "This is before the start.",
    }
  );

interface CustomRangeFormProps {
  onApply: (range: DateRange) => void;
  range: DateRange;
}

function CustomRangeForm({ range, onApply }: CustomRangeFormProps) {
  const form = useForm({
    resolver: zodResolver(customRangeSchema),
    defaultValues: {
      dateFrom: range.dateFrom ?? "",
      dateTo: range.dateTo ?? "",
    },
  });
  return (
    <form
      className="mt-4 grid grid-cols-2 gap-x-2 gap-y-3 border-t pt-3"
      onSubmit={form.handleSubmit(onApply)}
    >
      <TextField
        control={form.control}
        label="From"
        name="dateFrom"
        type="date"
      />
      <TextField control={form.control} label="To" name="dateTo" type="date" />
      <Button className="col-span-full" type="submit" variant="secondary">
        Apply dates
      </Button>
    </form>
  );
}

export function DateRangePicker({ period, range }: DateSelection) {
  const updateFilters = useUpdateFilters();
  const [isOpen, setIsOpen] = useState(false);

  function applySelection(selection: DateRangeSearch) {
    updateFilters({
      period: selection.period,
      dateFrom: selection.dateFrom,
      dateTo: selection.dateTo,
    });
    setIsOpen(false);
  }

  return (
    <Popover.Root onOpenChange={setIsOpen} open={isOpen}>
      <Popover.Trigger asChild>
        <Button icon={Calendar} variant="secondary">
          {period ? PERIOD_LABELS[period] : formatDateRange(range)}
        </Button>
      </Popover.Trigger>
      <Popover.Content
        align="end"
        aria-label="Date range"
        className="z-30 w-88 rounded-card border border-input/60 bg-card p-4 shadow-overlay motion-safe:animate-fade-in"
        collisionPadding={12}
        sideOffset={6}
      >
        <div className="grid grid-cols-2 gap-2">
          {PERIODS.map((option) => (
            <Button
              aria-pressed={option === period}
              key={option}
              onClick={() => applySelection({ period: option })}
              variant={option === period ? "primary" : "secondary"}
            >
              {PERIOD_LABELS[option]}
            </Button>
          ))}
        </div>
        <CustomRangeForm onApply={applySelection} range={range} />
      </Popover.Content>
    </Popover.Root>
  );
}
