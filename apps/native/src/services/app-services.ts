import { createContext, use } from "react";
import type { FileService } from "./file-service";
import type { SecureStorage } from "./secure-storage";

/** The platform features that the entry point provides. Libraries that run everywhere are imported directly. */
export interface AppServices {
  files: FileService;
  secureStorage: SecureStorage;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error("useServices must be called inside ServicesContext");
  }
  return services;
}
