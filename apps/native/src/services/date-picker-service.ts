/** Values are wall-clock strings without a time zone: yyyy-MM-dd for a date, and HH:mm for a time. */
export interface PickerRequest {
  /** Inclusive. For dates only. */
  maximumDate?: string;
  /** Inclusive. For dates only. */
  minimumDate?: string;
  mode: "date" | "time";
  title: string;
  value: string;
}

export interface DatePickerService {
  /** Resolves with the chosen value, or undefined when the picker is dismissed. */
  pickValue(request: PickerRequest): Promise<string | undefined>;
}
