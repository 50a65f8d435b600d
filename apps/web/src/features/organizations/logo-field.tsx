import { ImageUp } from "lucide-react";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { FileButton } from "@/components/ui/file-button";
import { OrganizationLogo } from "./organization-logo";
import type { LogoState } from "./use-logo";

export function LogoField({ logo }: { logo: LogoState }) {
  const uploadLabel = logo.url ? "Change logo" : "Upload a logo";
  return (
    <Field
      error={logo.errorMessage}
      hint="A square image works best."
      label="Logo (optional)"
    >
      {(attributes) => (
        <div className="flex items-center gap-3">
          <OrganizationLogo className="size-16" logoUrl={logo.url} />
          <FileButton
            {...attributes}
            accept="image/jpeg,image/png,image/webp"
            aria-label={uploadLabel}
            icon={ImageUp}
            isLoading={logo.isUploading}
            onFilesSelect={([file]) => file && logo.uploadFile(file)}
            variant="secondary"
          >
            {uploadLabel}
          </FileButton>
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
