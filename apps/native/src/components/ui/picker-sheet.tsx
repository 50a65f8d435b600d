import { type ComponentType, useState } from "react";
import type { PickerRequest } from "@/services/date-picker-service";
import { Button } from "./button";
import { presentSheet } from "./sheet";

export interface InlinePickerProps {
  onChange: (value: string) => void;
  request: PickerRequest;
}

interface PickerFormProps {
  onDone: (value: string) => void;
  Picker: ComponentType<InlinePickerProps>;
  request: PickerRequest;
}

function PickerForm({ request, Picker, onDone }: PickerFormProps) {
  const [value, setValue] = useState(request.value);
  return (
    <>
      <Picker onChange={setValue} request={{ ...request, value }} />
      <Button label="Done" onPress={() => onDone(value)} />
    </>
  );
}

/** Shows a date or time picker that has no dialog of its own. */
export function presentPickerSheet(
  request: PickerRequest,
  Picker: ComponentType<InlinePickerProps>
): Promise<string | undefined> {
  return presentSheet<string>({
    title: request.title,
    renderContent: (close) => (
      <PickerForm onDone={close} Picker={Picker} request={request} />
    ),
  });
}
