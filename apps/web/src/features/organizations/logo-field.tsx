import { ImageUp } from "lucide-react";
import { useRef } from "react";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { OrganizationLogo } from "./organization-logo";
import type { LogoState } from "./use-logo";

export function LogoField({ logo }: { logo: LogoState }) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <Field
      error={logo.errorMessage}
      hint="A square image works best."
      label="Logo"
    >
      {(attributes) => (
        <div className="flex items-center gap-3">
          <OrganizationLogo className="size-16" logoUrl={logo.url} />
          <input
            accept="image/jpeg,image/png,image/webp"
            hidden
            onChange={({ target }) => {
              if (target.files?.[0]) {
                logo.uploadFile(target.files[0]);
              }
              // Lets the same file be chosen again after a failed upload.
              target.value = "";
            }}
            ref={inputRef}
            type="file"
            {...attributes}
          />
          <Button
            icon={ImageUp}
            isLoading={logo.isUploading}
            onClick={() => inputRef.current?.click()}
            variant="secondary"
          >
            {logo.url ? "Change logo" : "Upload a logo"}
          </Button>
          {logo.url ? (
            <Button onClick={logo.removeImage} variant="link">
              Remove logo
            </Button>
          ) : null}
        </div>
      )}
    </Field>
  );
}
