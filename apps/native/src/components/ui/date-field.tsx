import { formatCalendarDate } from "@sutura/domain/time";
import { useServices } from "@/services/app-services";
import type { PickerRequest } from "@/services/date-picker-service";
import { SelectField } from "./select-field";
import { showErrorToast } from "./toast";

interface DateFieldProps extends Omit<PickerRequest, "mode" | "title"> {
  error?: string;
  hint?: string;
  label: string;
  mode?: PickerRequest["mode"];
  onChange: (value: string) => void;
}

/** Opens the platform's picker for a yyyy-MM-dd date, or with mode="time" for an HH:mm time. */
export function DateField({
  label,
  value,
  onChange,
  mode = "date",
  error,
  hint,
  ...dateRange
}: DateFieldProps) {
  const { datePicker } = useServices();

  async function openPicker() {
    const pickedValue = await datePicker
      .pickValue({ ...dateRange, mode, title: label, value })
      .catch(showErrorToast);
    if (pickedValue) {
      onChange(pickedValue);
    }
  }

  return (
    <SelectField
      error={error}
      hint={hint}
      icon={mode === "date" ? "calendar" : "clock"}
      label={label}
      onPress={openPicker}
      valueLabel={
        mode === "date" ? formatCalendarDate(value, "EEE d MMM yyyy") : value
      }
    />
  );
}
