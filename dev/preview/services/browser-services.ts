import type { AppServices } from "@/services/app-services";
import { createFakeFileService } from "./fake-file-service";
import { fakeSecureStorage } from "./fake-secure-storage";

export async function createBrowserServices(): Promise<AppServices> {
  return {
    files: await createFakeFileService(),
    secureStorage: fakeSecureStorage,
  };
}
