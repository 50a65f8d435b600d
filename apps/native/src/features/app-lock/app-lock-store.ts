import { createUserStore } from "@/lib/storage/user-stores";

export const useAppLockStore = createUserStore({
  name: "app-lock",
  initialState: { isEnabled: false },
  survivesForcedSignOut: true,
});
