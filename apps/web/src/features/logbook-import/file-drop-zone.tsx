import { Upload } from "lucide-react";
import { type DragEvent, useState } from "react";
import { FileButton } from "@/components/ui/file-button";
import { IconTile } from "@/components/ui/icon-tile";
import { cn } from "@/lib/class-names";

interface FileDropZoneProps {
  onFileSelect: (file: File) => void;
}

export function FileDropZone({ onFileSelect }: FileDropZoneProps) {
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function selectFirstFile([file]: File[]) {
    if (file) {
      onFileSelect(file);
    }
  }

  function handleDragEvent(event: DragEvent) {
    event.preventDefault();
    setIsDraggedOver(event.type === "dragover");
    if (event.type === "drop") {
      selectFirstFile([...event.dataTransfer.files]);
    }
  }

  return (
    // biome-ignore lint/a11y: dropping is a shortcut for the button inside.
    <div
      className={cn(
        "flex flex-col items-center rounded-card border-2 border-accent border-dashed bg-card px-6 py-12 text-center transition-colors",
        isDraggedOver && "bg-accent-soft"
      )}
      onDragLeave={handleDragEvent}
      onDragOver={handleDragEvent}
      onDrop={handleDragEvent}
    >
      <IconTile className="size-14" icon={Upload} />
      <h2 className="mt-4 font-medium font-serif text-section">
        Bring your cases along
      </h2>
      <p className="mt-2 mb-6 max-w-md text-pretty text-muted-foreground">
        Drop an export from eLogbook, ACGME or Sutura here, or your own
        spreadsheet. You’ll see a preview before anything is saved.
      </p>
      <FileButton
        accept=".csv,.tsv,.txt,.xlsx"
        isLoading={false}
        onFilesSelect={selectFirstFile}
      >
        Choose a file
      </FileButton>
      <p className="mt-4 text-caption text-muted-foreground">
        CSV or XLSX, up to 20,000 rows and 10 MB
      </p>
    </div>
  );
}
