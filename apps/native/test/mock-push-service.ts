export function createMockPushService(permission = "granted") {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => "granted"),
    getToken: jest.fn(async () => ({ token: "first-token", platform: "ios" })),
    unregisterDevice: jest.fn(async () => undefined),
    addTokenListener: jest.fn(() => jest.fn()),
    addTapListener: jest.fn(() => jest.fn()),
  };
}
