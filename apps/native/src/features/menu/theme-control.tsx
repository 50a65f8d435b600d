import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { Field } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { updateCurrentUser } from "@/lib/auth/current-user";
import { useThemeStore } from "@/lib/theme/theme-store";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function ThemeControl() {
  const preference = useThemeStore((state) => state.preference);
  const saveTheme = useMutation({
    // The choice applies to this phone at once. The account's copy, for the next sign-in, waits for a connection.
    onMutate: (theme) => useThemeStore.setState({ preference: theme }),
    mutationFn: (theme: Schemas["ThemePreference"]) =>
      updateCurrentUser({ theme }),
    networkMode: "online",
    scope: { id: "theme" },
  });

  return (
    <Field label="Theme">
      <SegmentedControl
        label="Theme"
        onChange={(theme) => saveTheme.mutate(theme)}
        options={THEME_OPTIONS}
        value={preference}
      />
    </Field>
  );
}
