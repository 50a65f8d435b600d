import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { endOfDay, format, parseISO } from "date-fns";
import { Platform } from "react-native";
import {
  type InlinePickerProps,
  presentPickerSheet,
} from "@/components/ui/picker-sheet";
import { usePalette, useScheme } from "@/lib/theme/theme-scope";
import type { DatePickerService, PickerRequest } from "../date-picker-service";

// Any date but the epoch, which iOS's picker takes for an unset value.
const TIME_REFERENCE_DATE = "2000-01-01";

/** A time is picked in UTC, where a DST gap never removes an hour. */
function buildTimeProps({ request, onChange }: InlinePickerProps) {
  return {
    mode: "time",
    timeZoneName: "UTC",
    value: new Date(`${TIME_REFERENCE_DATE}T${request.value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(11, 16)),
  } as const;
}

/** A date is picked at noon in the device's zone, in which Android reads the range whatever timeZoneName is. */
function buildDateProps({ request, onChange }: InlinePickerProps) {
  const { value, minimumDate, maximumDate } = request;
  return {
    mode: "date",
    value: parseISO(`${value}T12:00`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, "yyyy-MM-dd")),
  } as const;
}

const PROP_BUILDERS = { date: buildDateProps, time: buildTimeProps };

function IosPicker({ request, onChange }: InlinePickerProps) {
  return (
    <DateTimePicker
      {...PROP_BUILDERS[request.mode]({ request, onChange })}
      accentColor={usePalette().primary}
      display={request.mode === "date" ? "inline" : "spinner"}
      // Gives the 24-hour clock and the Monday-first weeks of the rest of the app.
      locale="en-GB"
      style={{ alignSelf: "center" }}
      themeVariant={useScheme()}
    />
  );
}

function openAndroidPicker(
  request: PickerRequest
): Promise<string | undefined> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...PROP_BUILDERS[request.mode]({ request, onChange: resolve }),
      is24Hour: true,
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });
}

export const deviceDatePickerService: DatePickerService = {
  pickValue: (request) =>
    Platform.OS === "android"
      ? openAndroidPicker(request)
      : presentPickerSheet(request, IosPicker),
};
