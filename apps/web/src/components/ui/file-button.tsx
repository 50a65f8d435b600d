import { useRef } from "react";
import { Button, type ButtonProps } from "./button";

interface FileButtonProps extends ButtonProps {
  accept: string;
  isMultiple?: boolean;
  onFilesSelect: (files: File[]) => void;
}

export function FileButton({
  accept,
  isMultiple,
  onFilesSelect,
  ...props
}: FileButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button onClick={() => inputRef.current?.click()} {...props} />
      <input
        accept={accept}
        hidden
        multiple={isMultiple}
        onChange={({ target }) => {
          onFilesSelect([...(target.files ?? [])]);
          // Selecting the same file again must fire another change event.
          target.value = "";
        }}
        ref={inputRef}
        type="file"
      />
    </>
  );
}
