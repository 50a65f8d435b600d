import { Search } from "lucide-react";
import {
  type ComponentProps,
  useEffect,
  useEffectEvent,
  useState,
} from "react";
import { cn } from "@/lib/class-names";
import { Input } from "./input";

const DEBOUNCE_DELAY_MS = 250;

interface SearchInputProps
  extends Omit<ComponentProps<"input">, "value" | "onChange"> {
  label: string;
  /** Called once typing pauses, with undefined for blank text. */
  onChange: (value: string | undefined) => unknown;
  value: string | undefined;
}

export function SearchInput({
  label,
  value = "",
  onChange,
  className,
  ...props
}: SearchInputProps) {
  const [draft, setDraft] = useState<string | null>(null);

  const commitDraft = useEffectEvent(async (text: string) => {
    await onChange(text.trim() ? text : undefined);
    setDraft((latestDraft) => (latestDraft === text ? null : latestDraft));
  });

  useEffect(() => {
    if (draft !== null) {
      const timeout = setTimeout(() => commitDraft(draft), DEBOUNCE_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [draft]);

  return (
    <div className={cn("relative", className)}>
      <Search className="pointer-events-none absolute top-3.5 left-3.5 size-4 text-muted-foreground" />
      <Input
        aria-label={label}
        className="pl-10 [&::-webkit-search-cancel-button]:grayscale"
        maxLength={100}
        onChange={(event) => setDraft(event.target.value)}
        placeholder={label}
        type="search"
        value={draft ?? value}
        {...props}
      />
    </div>
  );
}
