import { type KeyboardEvent, useId, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Field, type FormFieldProps } from "./field";
import { Input } from "./input";

export interface Suggestion {
  description?: string;
  value: string;
}

interface SuggestionFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output> {
  placeholder?: string;
  suggestions: Suggestion[];
}

/** A text field that offers suggestions and accepts any text. */
export function SuggestionField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
  placeholder,
  ...fieldProps
}: SuggestionFieldProps<Values, Output>) {
  const listId = useId();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [activeIndex, setActiveIndex] = useState(-1);
  const isExpanded =
    isOpen && suggestions.some(({ value }) => value !== field.value);
  const activeSuggestion = isExpanded ? suggestions[activeIndex] : undefined;

  function changeValue(value: string, keepsListOpen: boolean) {
    field.onChange(value);
    setIsOpen(keepsListOpen);
    setActiveIndex(-1);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === "ArrowDown") {
      event.preventDefault();
      setIsOpen(true);
      setActiveIndex(Math.min(activeIndex + 1, suggestions.length - 1));
    } else if (event.key === "ArrowUp") {
      event.preventDefault();
      setActiveIndex(Math.max(activeIndex - 1, -1));
    } else if (event.key === "Enter" && activeSuggestion) {
      event.preventDefault();
      changeValue(activeSuggestion.value, false);
    } else if (event.key === "Escape" || event.key === "Enter") {
      setIsOpen(false);
    }
  }

  // Words that search for a suggestion are not yet an invalid value.
  const isSearching = isExpanded && Boolean(field.value);

  return (
    <Field
      {...fieldProps}
      error={isSearching ? undefined : fieldState.error?.message}
    >
      {(attributes) => (
        <div className="relative">
          <Input
            {...attributes}
            {...field}
            aria-activedescendant={
              activeSuggestion && `${listId}-${activeIndex}`
            }
            aria-autocomplete="list"
            aria-controls={listId}
            aria-expanded={isExpanded}
            autoComplete="off"
            dir="auto"
            onBlur={() => setIsOpen(false)}
            onChange={(event) => changeValue(event.target.value, true)}
            onClick={() => setIsOpen(true)}
            onKeyDown={handleKeyDown}
            placeholder={placeholder}
            role="combobox"
          />
          <div
            aria-label="Suggestions"
            className="absolute inset-x-0 top-12 z-10 rounded-tile border border-input/60 bg-card p-1.5 shadow-overlay"
            hidden={!isExpanded}
            id={listId}
            role="listbox"
          >
            {suggestions.map(({ value, description }, index) => (
              <button
                aria-selected={index === activeIndex}
                className="flex w-full items-baseline gap-2 rounded-xl px-2.5 py-2 text-left hover:bg-muted aria-selected:bg-muted"
                id={`${listId}-${index}`}
                key={value}
                onClick={() => changeValue(value, false)}
                // The input keeps the focus, since its blur would close the list before the click.
                onMouseDown={(event) => event.preventDefault()}
                role="option"
                tabIndex={-1}
                type="button"
              >
                {value}
                <span className="text-caption text-muted-foreground">
                  {description}
                </span>
              </button>
            ))}
          </div>
        </div>
      )}
    </Field>
  );
}
