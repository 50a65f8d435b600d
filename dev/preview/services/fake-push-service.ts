import {
  PUSH_DATA_SCHEMA,
  type PushPermission,
  type PushService,
} from "@/services/push-service";

const PERMISSION_KEY = "push/permission";
const TOKEN_KEY = "push/token";

// Opening /?kind=message&targetId=ID stands for starting the app with a tap on that push.
let launchData = PUSH_DATA_SCHEMA.safeParse(
  Object.fromEntries(new URLSearchParams(location.search))
).data;

/** The permission starts as granted, as on Android 12. Set the localStorage item to see the other states. */
function readPermission(): PushPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === "undetermined" || permission === "denied"
    ? permission
    : "granted";
}

export const fakePushService: PushService = {
  getPermission: () => Promise.resolve(readPermission()),

  requestPermission() {
    localStorage.removeItem(PERMISSION_KEY);
    return Promise.resolve(readPermission());
  },

  getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ token, platform: "android" });
  },

  unregisterDevice: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),

  addTokenListener: () => () => undefined,

  addTapListener(listener) {
    if (launchData) {
      listener(launchData);
      launchData = undefined;
    }
    return () => undefined;
  },
};
