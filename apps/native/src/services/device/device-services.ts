import type { AppServices } from "../app-services";
import { deviceDatePickerService } from "./device-date-picker-service";
import { deviceFileService } from "./device-file-service";
import { devicePushService } from "./device-push-service";
import { deviceSecureStorage } from "./device-secure-storage";
import { deviceVideoService } from "./device-video-service";

export const deviceServices: AppServices = {
  push: devicePushService,
  datePicker: deviceDatePickerService,
  video: deviceVideoService,
  files: deviceFileService,
  secureStorage: deviceSecureStorage,
};
