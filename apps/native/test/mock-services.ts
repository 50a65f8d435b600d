import { createMockPushService } from "./mock-push-service";

/** Pass the services that only one feature uses as overrides. */
export function createMockServices(overrides = {}) {
  const secureItems = new Map<string, string>();
  return {
    secureStorage: {
      getItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) =>
        secureItems.set(key, value)
      ),
      deleteItem: jest.fn(async (key: string) => secureItems.delete(key)),
    },
    files: {
      getFileUri: (path: string) => `file:///documents/${path}`,
      keepFile: jest.fn(async () => 1024),
      uploadFile: jest.fn(async () => ({
        status: 201,
        body: JSON.stringify({ key: "media-key" }),
      })),
      openFile: jest.fn(async () => undefined),
      deleteDirectory: jest.fn(),
      deleteTransferCache: jest.fn(),
      deletePickerCache: jest.fn(),
    },
    push: createMockPushService(),
    ...overrides,
  };
}
