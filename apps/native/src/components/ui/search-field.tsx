import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput } from "./text-input";

interface SearchFieldProps {
  label: string;
  onChange: (text: string) => void;
  placeholder?: string;
  value: string;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
}: SearchFieldProps) {
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      isRound
      leading={<Icon color="muted-foreground" name="search" />}
      onChangeText={onChange}
      placeholder={placeholder}
      role="searchbox"
      trailing={
        value ? (
          <IconButton
            icon="x-circle"
            label="Clear search"
            onPress={() => onChange("")}
            variant="plain"
          />
        ) : null
      }
      value={value}
    />
  );
}
