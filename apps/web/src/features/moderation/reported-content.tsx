import type { Schemas } from "@sutura/api/types";
import { getMediaUrl } from "@sutura/domain/media";
import { REPORT_TARGET_NAMES } from "@sutura/domain/reports";
import { isAfter } from "date-fns";
import { FileText, Pencil, Trash2 } from "lucide-react";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { Dialog } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";
import { DownloadButton } from "@/components/ui/download-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import type { Report } from "./report-queries";

function ReportedImage({ url }: { url: string }) {
  function enlargeImage() {
    presentDialog((close) => (
      <Dialog className="max-w-7xl" onClose={close} title="Reported photo">
        <AuthenticatedImage
          alt="Reported photo"
          className="min-h-56 w-full shrink-0 rounded-tile"
          url={url}
        />
      </Dialog>
    ));
  }

  return (
    <button
      aria-label="Enlarge photo"
      className="max-w-full cursor-zoom-in rounded-tile"
      onClick={enlargeImage}
      type="button"
    >
      {/* Never cropped, since an identifier is often at a photo's edge. */}
      <AuthenticatedImage
        alt="Reported photo"
        className="h-44 min-w-32 rounded-tile bg-muted object-contain"
        url={url}
      />
    </button>
  );
}

function ReportedFile({ mediaRef }: { mediaRef: Schemas["MediaRef"] }) {
  const url = getMediaUrl(mediaRef.key);
  if (mediaRef.kind === "image") {
    return <ReportedImage url={url} />;
  }
  return (
    <div className="flex w-full items-center gap-3">
      <IconTile icon={FileText} tone="accent" />
      <bdi className="flex-1 truncate font-medium">{mediaRef.fileName}</bdi>
      <DownloadButton fileName={mediaRef.fileName} size="small" url={url} />
    </div>
  );
}

interface ReportedContentProps {
  content: Schemas["ReportedContent"] | null;
  report: Report;
}

export function ReportedContent({ content, report }: ReportedContentProps) {
  const targetName = REPORT_TARGET_NAMES[report.targetType];
  const profilePhotoUrl =
    report.targetType === "user" && report.author?.photoUrl;

  if (!content) {
    return (
      <Notice icon={Trash2} tone="muted">
        This {targetName} was deleted after it was reported.
      </Notice>
    );
  }
  return (
    <>
      {content.editedAt && isAfter(content.editedAt, report.createdAt) ? (
        <Notice icon={Pencil}>
          This {targetName} was edited after it was reported.
        </Notice>
      ) : null}
      {content.title ? (
        <h3 className="wrap-anywhere font-medium text-base">{content.title}</h3>
      ) : null}
      <p className="wrap-anywhere whitespace-pre-wrap empty:hidden" dir="auto">
        {content.text}
      </p>
      <div className="flex flex-wrap gap-2 empty:hidden">
        {profilePhotoUrl ? <ReportedImage url={profilePhotoUrl} /> : null}
        {content.media.map((mediaRef) => (
          <ReportedFile key={mediaRef.key} mediaRef={mediaRef} />
        ))}
      </div>
    </>
  );
}
