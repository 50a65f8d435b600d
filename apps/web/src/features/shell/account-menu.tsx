import { LogOut, Monitor, Moon, Sun } from "lucide-react";
import { Menu, MenuItem, MenuSeparator } from "@/components/ui/menu";
import { UserRow } from "@/components/ui/user-name";
import { confirmReplyDiscard } from "@/features/support/use-reply-drafts";
import { api } from "@/lib/api/client";
import { queryClient } from "@/lib/api/query-client";
import { signOut } from "@/lib/auth/auth-session";
import {
  CURRENT_USER_QUERY,
  type CurrentUser,
  useCurrentUser,
} from "@/lib/auth/current-user";
import { useThemeStore } from "@/lib/theme-store";

const THEME_OPTIONS = [
  { theme: "system", label: "System theme", icon: Monitor },
  { theme: "light", label: "Light", icon: Sun },
  { theme: "dark", label: "Dark", icon: Moon },
] as const;

function getRoleLabel(user: CurrentUser): string {
  if (user.isStaff) {
    return "Staff reviewer";
  }
  if (user.isVerified) {
    return "Verified provider";
  }
  return user.role === "provider" ? "Provider" : "Supporter";
}

async function requestSignOut() {
  if (await confirmReplyDiscard()) {
    await signOut("requested");
  }
}

export function AccountMenu() {
  const currentUser = useCurrentUser();
  const preference = useThemeStore((state) => state.preference);
  const updateUser = api.useMutation("patch", "/me", {
    onSuccess: (user) =>
      queryClient.setQueryData(CURRENT_USER_QUERY.queryKey, user),
  });

  function changeTheme(theme: CurrentUser["theme"]) {
    useThemeStore.setState({ preference: theme });
    updateUser.mutate({ body: { theme } });
  }

  return (
    <Menu
      align="start"
      trigger={
        <button
          aria-label={`Account: ${currentUser.displayName}`}
          className="shrink-0 rounded-tile p-1.5 transition-colors hover:bg-muted md:mt-auto"
          type="button"
        >
          <UserRow
            caption={getRoleLabel(currentUser)}
            textClassName="max-lg:hidden"
            user={currentUser}
          />
        </button>
      }
    >
      {THEME_OPTIONS.map(({ theme, label, icon }) => (
        <MenuItem
          icon={icon}
          isChecked={theme === preference}
          key={theme}
          onSelect={() => changeTheme(theme)}
        >
          {label}
        </MenuItem>
      ))}
      <MenuSeparator />
      <MenuItem icon={LogOut} onSelect={requestSignOut}>
        Sign out
      </MenuItem>
    </Menu>
  );
}
