import type { AppServices } from "@/services/app-services";
import { browserVideoService } from "./browser-video-service";
import { fakeBiometrics } from "./fake-biometrics";
import { fakeDatePickerService } from "./fake-date-picker-service";
import { createFakeFileService } from "./fake-file-service";
import { fakePushService } from "./fake-push-service";
import { fakeSecureStorage } from "./fake-secure-storage";

export async function createBrowserServices(): Promise<AppServices> {
  return {
    biometrics: fakeBiometrics,
    crashReporter: { reportError: console.error },
    push: fakePushService,
    datePicker: fakeDatePickerService,
    video: browserVideoService,
    files: await createFakeFileService(),
    secureStorage: fakeSecureStorage,
  };
}
