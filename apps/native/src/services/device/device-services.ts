import type { AppServices } from "../app-services";
import { deviceBiometrics } from "./device-biometrics";
import { deviceCrashReporter } from "./device-crash-reporter";
import { deviceDatePickerService } from "./device-date-picker-service";
import { deviceFileService } from "./device-file-service";
import { devicePushService } from "./device-push-service";
import { deviceSecureStorage } from "./device-secure-storage";
import { deviceVideoService } from "./device-video-service";

export const deviceServices: AppServices = {
  biometrics: deviceBiometrics,
  crashReporter: deviceCrashReporter,
  push: devicePushService,
  datePicker: deviceDatePickerService,
  video: deviceVideoService,
  files: deviceFileService,
  secureStorage: deviceSecureStorage,
};
