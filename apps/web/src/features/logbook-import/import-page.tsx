import { useMutation } from "@tanstack/react-query";
import { PageHeader } from "@/components/ui/page-header";
import { FileDropZone } from "./file-drop-zone";
import { ImportHistory } from "./import-history";
import { loadLogbookFile } from "./import-requests";
import { ImportReview } from "./import-review";

export function ImportPage() {
  const loadFile = useMutation({ mutationFn: loadLogbookFile, gcTime: 0 });

  return loadFile.data ? (
    <ImportReview file={loadFile.data} onClose={loadFile.reset} />
  ) : (
    <>
      <PageHeader overline="Your logbook" title="Import" />
      <FileDropZone onFileSelect={loadFile.mutate} />
      <ImportHistory />
    </>
  );
}
