import type { DatePickerService } from "@/services/date-picker-service";

export const fakeDatePickerService: DatePickerService = {};
