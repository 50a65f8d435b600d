import { getEndTime } from "@sutura/domain/surgical-sessions";
import { formatTime, formatZone } from "@sutura/domain/time";
import { isValid } from "date-fns";
import { useEffect } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";
import { DateField } from "@/components/ui/date-field";
import { Field } from "@/components/ui/field";
import { FormTextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { useCurrentUser } from "@/lib/auth/current-user";
import { getTimeSpan, type ScheduleValues } from "./schedule-values";

// Without a flex basis, Yoga measures a field as wide as its row, and the two would never share a line.
const DATE_FIELD_BASIS = 192;
const TIME_FIELD_BASIS = 112;

/** The start and duration fields of the enclosing FormProvider. */
export function ScheduleFields() {
  const { timezone } = useCurrentUser();
  const { fontScale } = useWindowDimensions();
  const { control } = useFormContext<ScheduleValues>();
  // Errors about the start belong to time, so a new date validates that field again.
  const { field: dateField } = useController({
    control,
    name: "date",
    rules: { deps: ["time"] },
  });
  const { field: timeField, fieldState } = useController({
    control,
    name: "time",
  });
  const durationMin = useWatch({ control, name: "durationMin" });
  const span = getTimeSpan(
    { date: dateField.value, time: timeField.value, durationMin },
    timezone
  );
  const endTime = getEndTime(span);

  // A picker cannot take focus, so the form does not scroll to its error.
  useEffect(() => {
    if (fieldState.error?.message) {
      showToast(fieldState.error.message, "destructive");
    }
  }, [fieldState.error]);

  return (
    <>
      <Field
        error={fieldState.error?.message}
        hint={`Your time · ${formatZone(span.startAt, timezone)}`}
      >
        <View className="flex-row flex-wrap gap-3">
          <View
            className="max-w-full grow-[2]"
            style={{ flexBasis: DATE_FIELD_BASIS * fontScale }}
          >
            <DateField
              label="Date"
              onChange={dateField.onChange}
              value={dateField.value}
            />
          </View>
          <View
            className="max-w-full grow"
            style={{ flexBasis: TIME_FIELD_BASIS * fontScale }}
          >
            <DateField
              label="Start"
              mode="time"
              onChange={timeField.onChange}
              value={timeField.value}
            />
          </View>
        </View>
      </Field>
      <FormTextField
        control={control}
        hint={
          isValid(endTime)
            ? `Ends at ${formatTime(endTime, timezone)}`
            : undefined
        }
        inputMode="numeric"
        label="Duration in minutes"
        maxLength={4}
        name="durationMin"
        returnKeyType="done"
        selectTextOnFocus
      />
    </>
  );
}
