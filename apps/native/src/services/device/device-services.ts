import type { AppServices } from "../app-services";
import { deviceFileService } from "./device-file-service";
import { deviceSecureStorage } from "./device-secure-storage";

export const deviceServices: AppServices = {
  files: deviceFileService,
  secureStorage: deviceSecureStorage,
};
