import { createContext, use } from "react";
import type { Biometrics } from "./biometrics";
import type { CrashReporter } from "./crash-reporter";
import type { DatePickerService } from "./date-picker-service";
import type { FileService } from "./file-service";
import type { PushService } from "./push-service";
import type { SecureStorage } from "./secure-storage";
import type { VideoService } from "./video-service";

/** The platform features that the entry point provides. Libraries that run everywhere are imported directly. */
export interface AppServices {
  biometrics: Biometrics;
  crashReporter: CrashReporter;
  datePicker: DatePickerService;
  files: FileService;
  push: PushService;
  secureStorage: SecureStorage;
  video: VideoService;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error("useServices must be called inside ServicesContext");
  }
  return services;
}
