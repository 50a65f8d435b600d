import { FileX } from "lucide-react";
import workerUrl from "pdfjs-dist/build/pdf.worker.min.mjs?url";
import jbig2DecoderUrl from "pdfjs-dist/wasm/jbig2.wasm?url";
import jpeg2000DecoderUrl from "pdfjs-dist/wasm/openjpeg.wasm?url";
import { type ReactNode, useState } from "react";
import { Document, Page, pdfjs } from "react-pdf";
import { EmptyState } from "@/components/ui/empty-state";

pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;

// Scanners compress pages in these formats. Without the decoders, PDF.js draws a blank page.
const DECODER_URLS: Record<string, string> = {
  "jbig2.wasm": jbig2DecoderUrl,
  "openjpeg.wasm": jpeg2000DecoderUrl,
};

// Chinese, Japanese and Korean documents name these character maps. Without them, PDF.js draws no text.
const CMAP_URLS = import.meta.glob<string>("./*.bcmap", {
  base: "../../../../../node_modules/pdfjs-dist/cmaps",
  eager: true,
  exhaustive: true,
  import: "default",
  query: "?url",
});

/** Replaces PDF.js's loader, which expects fixed file names, whereas the bundler hashes them. */
class BinaryDataLoader {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const url = DECODER_URLS[filename] ?? CMAP_URLS[`./${filename}`];
    if (!url) {
      throw new Error(
        `filename must name a bundled decoder or CMap, got ${filename}`
      );
    }
    return new Uint8Array(await (await fetch(url)).arrayBuffer());
  }
}

const DOCUMENT_OPTIONS = {
  BinaryDataFactory: BinaryDataLoader,
  // PDF.js would otherwise start a worker for each request in the queue.
  worker: new pdfjs.PDFWorker(),
};
const CANVAS_WIDTH_PX = 800;

export interface PdfPageProps {
  file: Blob;
  onLoad: (pageCount: number) => void;
  pageNumber: number;
  skeleton: ReactNode;
  zoom: number;
}

/** Draws one page on a canvas that is scaled to fit its parent. */
export function PdfPage({
  file,
  pageNumber,
  zoom,
  skeleton,
  onLoad,
}: PdfPageProps) {
  const [isUnreadable, setIsUnreadable] = useState(false);
  const markUnreadable = () => setIsUnreadable(true);

  if (isUnreadable) {
    return (
      <EmptyState
        icon={FileX}
        message="It’s damaged or needs a password. Download it, or ask for another copy."
        title="This PDF can’t be shown"
        tone="warning"
      />
    );
  }
  return (
    <Document
      className="size-full"
      file={file}
      loading={skeleton}
      onLoadError={markUnreadable}
      onLoadSuccess={({ numPages }) => onLoad(numPages)}
      onPassword={markUnreadable}
      options={DOCUMENT_OPTIONS}
      suspense={false}
    >
      <Page
        className="size-full min-h-0! min-w-0! bg-transparent! *:size-full! *:object-contain *:drop-shadow-md"
        loading={skeleton}
        onLoadError={markUnreadable}
        pageNumber={pageNumber}
        renderAnnotationLayer={false}
        renderTextLayer={false}
        width={CANVAS_WIDTH_PX * zoom}
      />
    </Document>
  );
}
