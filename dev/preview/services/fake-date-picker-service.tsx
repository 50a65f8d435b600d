import {
  type InlinePickerProps,
  presentPickerSheet,
} from "@/components/ui/picker-sheet";
import { usePalette, useScheme } from "@/lib/theme/theme-scope";
import type { DatePickerService } from "@/services/date-picker-service";

function BrowserPicker({ request, onChange }: InlinePickerProps) {
  const palette = usePalette();
  return (
    <input
      aria-label={request.title}
      defaultValue={request.value}
      max={request.maximumDate}
      min={request.minimumDate}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      required
      style={{
        colorScheme: useScheme(),
        color: palette.foreground,
        background: palette.card,
        border: `1px solid ${palette.input}`,
        borderRadius: 14,
        font: "17px system-ui",
        padding: 14,
      }}
      type={request.mode}
    />
  );
}

export const fakeDatePickerService: DatePickerService = {
  pickValue: (request) => presentPickerSheet(request, BrowserPicker),
};
