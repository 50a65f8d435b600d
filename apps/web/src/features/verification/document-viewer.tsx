import type { Schemas } from "@sutura/api/types";
import { getMediaUrl } from "@sutura/domain/media";
import {
  ChevronLeft,
  ChevronRight,
  RotateCw,
  ZoomIn,
  ZoomOut,
} from "lucide-react";
import { lazy, Suspense, useEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { IconButton } from "@/components/ui/button";
import { DownloadButton } from "@/components/ui/download-button";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Skeleton } from "@/components/ui/skeleton";
import { useShortcut } from "@/features/review-queue/use-shortcut";
import { useFileQuery } from "@/lib/api/files";
import { cn } from "@/lib/class-names";
import type { PdfPageProps } from "./pdf-page";

const MAX_ZOOM = 4;
// Each download is audited as a view, so a request that the reviewer only passes over is not loaded.
const LOAD_DELAY_MS = 120;
const LOADING_SKELETON = <Skeleton className="size-full bg-card" />;

const PdfPage = lazy(async () => ({
  default: (await import("./pdf-page")).PdfPage,
}));

interface DocumentViewerProps {
  media: Schemas["MediaRef"];
}

function DocumentPage({
  media,
  ...pdfProps
}: DocumentViewerProps & Omit<PdfPageProps, "file" | "skeleton">) {
  const url = getMediaUrl(media.key);
  const fileQuery = useFileQuery(url);

  if (!fileQuery.data) {
    return <QueryFallback query={fileQuery} skeleton={LOADING_SKELETON} />;
  }
  if (media.kind === "image") {
    return (
      <AuthenticatedImage
        alt="Photo of the licence"
        className="size-full object-contain"
        url={url}
      />
    );
  }
  return (
    <Suspense fallback={LOADING_SKELETON}>
      <PdfPage
        file={fileQuery.data}
        skeleton={LOADING_SKELETON}
        {...pdfProps}
      />
    </Suspense>
  );
}

export function DocumentViewer({ media }: DocumentViewerProps) {
  const viewportRef = useRef<HTMLElement>(null);
  const [canLoad, setCanLoad] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(1);

  useEffect(() => {
    const timeout = setTimeout(() => setCanLoad(true), LOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function changeZoom(nextZoom: number) {
    flushSync(() => setZoom(nextZoom));
    const viewport = viewportRef.current;
    viewport?.scrollTo(
      (viewport.scrollWidth - viewport.clientWidth) / 2,
      (viewport.scrollHeight - viewport.clientHeight) / 2
    );
  }
  const rotatePage = () => setRotationDegrees((degrees) => degrees + 90);

  useShortcut("z", () => changeZoom(zoom < MAX_ZOOM ? zoom + 1 : 1));
  useShortcut("t", rotatePage);

  return (
    <div className="flex min-h-72 min-w-0 flex-1 flex-col overflow-hidden rounded-tile border bg-muted max-lg:min-h-104">
      <section
        aria-label="Licence document"
        className="relative flex-1 overflow-auto -outline-offset-2"
        ref={viewportRef}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: The arrow keys scroll a zoomed page.
        tabIndex={0}
      >
        <div
          className="absolute overflow-hidden [container-type:size]"
          style={{ width: `${zoom * 100}%`, height: `${zoom * 100}%` }}
        >
          <div
            className={cn(
              "-translate-1/2 absolute top-1/2 left-1/2 flex p-3",
              rotationDegrees % 180 === 0
                ? "size-full"
                : "h-[100cqw] w-[100cqh]"
            )}
            style={{ rotate: `${rotationDegrees}deg` }}
          >
            {canLoad ? (
              <DocumentPage
                media={media}
                onLoad={setPageCount}
                pageNumber={pageNumber}
                zoom={zoom}
              />
            ) : null}
          </div>
        </div>
      </section>
      <div className="flex items-center border-t px-1">
        <IconButton
          disabled={zoom === 1}
          icon={ZoomOut}
          label="Zoom out"
          onClick={() => changeZoom(zoom - 1)}
        />
        <IconButton
          disabled={zoom === MAX_ZOOM}
          icon={ZoomIn}
          label="Zoom in (Z)"
          onClick={() => changeZoom(zoom + 1)}
        />
        <IconButton icon={RotateCw} label="Turn (T)" onClick={rotatePage} />
        {pageCount > 1 ? (
          <div className="ml-auto flex items-center text-caption">
            <IconButton
              disabled={pageNumber === 1}
              icon={ChevronLeft}
              label="Previous page"
              onClick={() => setPageNumber(pageNumber - 1)}
            />
            {pageNumber} of {pageCount}
            <IconButton
              disabled={pageNumber === pageCount}
              icon={ChevronRight}
              label="Next page"
              onClick={() => setPageNumber(pageNumber + 1)}
            />
          </div>
        ) : null}
        <DownloadButton
          className="ml-auto"
          fileName={media.fileName}
          url={getMediaUrl(media.key)}
          variant="ghost"
        />
      </div>
    </div>
  );
}
