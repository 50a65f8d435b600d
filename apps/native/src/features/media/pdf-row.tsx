import type { Schemas } from "@sutura/api/types";
import { formatFileSize, getMediaUrl } from "@sutura/domain/media";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { usePalette } from "@/lib/theme/theme-scope";
import { useOpenFile } from "./use-open-file";

interface PdfRowProps {
  action?: ReactNode;
  file: Pick<Schemas["MediaRef"], "fileName" | "sizeBytes">;
  onPress?: () => void;
}

export function PdfRow({ file, action, onPress }: PdfRowProps) {
  return (
    <View className="rounded-tile border border-border bg-card px-2.5">
      <ListRow
        action={action}
        hasChevron={Boolean(onPress) && !action}
        leading={<IconTile icon="file-text" tone="accent" />}
        onPress={onPress}
        subtitle={`PDF · ${formatFileSize(file.sizeBytes)}`}
        title={file.fileName}
      />
    </View>
  );
}

/** An uploaded PDF, which opens in the system's viewer. */
export function RemotePdfRow({ media }: { media: Schemas["MediaRef"] }) {
  const palette = usePalette();
  const openFile = useOpenFile();

  function openPdf() {
    if (!openFile.isPending) {
      openFile.mutate({ ...media, url: getMediaUrl(media.key) });
    }
  }

  return (
    <PdfRow
      action={
        openFile.isPending ? (
          <ActivityIndicator aria-label="Downloading" color={palette.primary} />
        ) : null
      }
      file={media}
      onPress={openPdf}
    />
  );
}
