import type { DatePickerService } from "../date-picker-service";

export const deviceDatePickerService: DatePickerService = {};
