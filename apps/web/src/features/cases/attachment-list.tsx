import type { Schemas } from "@sutura/api/types";
import { formatFileSize, getMediaUrl } from "@sutura/domain/media";
import { FileText, X } from "lucide-react";
import { useState } from "react";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { IconButton } from "@/components/ui/button";
import { Dialog, DialogFooter } from "@/components/ui/dialog";
import { DownloadButton } from "@/components/ui/download-button";

export type MediaRef = Schemas["MediaRef"];

interface AttachmentProps {
  mediaRef: MediaRef;
  name: string;
}

function PhotoAttachment({ mediaRef, name }: AttachmentProps) {
  const [isOpen, setIsOpen] = useState(false);
  const url = getMediaUrl(mediaRef.key);
  return (
    <>
      <button
        aria-label={`Open ${name}`}
        className="block overflow-hidden rounded-tile transition-opacity hover:opacity-85"
        onClick={() => setIsOpen(true)}
        type="button"
      >
        <AuthenticatedImage
          alt=""
          className="size-24"
          url={`${url}?variant=thumbnail`}
        />
      </button>
      {isOpen ? (
        <Dialog
          className="max-w-5xl"
          onClose={() => setIsOpen(false)}
          title={name}
        >
          <AuthenticatedImage
            alt={name}
            className="h-[68dvh] w-full rounded-tile bg-muted object-contain"
            url={url}
          />
          <DialogFooter>
            <DownloadButton fileName={mediaRef.fileName} url={url} />
          </DialogFooter>
        </Dialog>
      ) : null}
    </>
  );
}

function PdfAttachment({ mediaRef, name }: AttachmentProps) {
  return (
    <DownloadButton
      className="h-24 w-50 flex-col gap-1 rounded-tile"
      fileName={name}
      icon={FileText}
      url={getMediaUrl(mediaRef.key)}
    >
      <span className="max-w-full truncate">{name}</span>
      <span className="font-normal text-muted-foreground text-xs">
        PDF · {formatFileSize(mediaRef.sizeBytes)}
      </span>
    </DownloadButton>
  );
}

interface AttachmentListProps {
  media: MediaRef[];
  onRemove?: (mediaRef: MediaRef) => void;
}

export function AttachmentList({ media, onRemove }: AttachmentListProps) {
  return (
    <ul className="flex flex-wrap gap-2 empty:hidden">
      {media.map((mediaRef, index) => {
        const isPhoto = mediaRef.kind === "image";
        const Attachment = isPhoto ? PhotoAttachment : PdfAttachment;
        const name = isPhoto ? `Photo ${index + 1}` : mediaRef.fileName;
        return (
          <li className="relative flex" key={mediaRef.key}>
            <Attachment mediaRef={mediaRef} name={name} />
            {onRemove ? (
              <IconButton
                className="absolute top-1 right-1 size-7"
                icon={X}
                label={`Remove ${name}`}
                onClick={() => onRemove(mediaRef)}
                variant="secondary"
              />
            ) : null}
          </li>
        );
      })}
    </ul>
  );
}
