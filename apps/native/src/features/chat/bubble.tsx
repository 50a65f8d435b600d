import { formatFileSize } from "@sutura/domain/media";
import type { ColorToken } from "@sutura/theme/colors";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import type { Attachment } from "@/features/media/attachment";
import { getPhotoAspectRatio } from "@/features/media/media-gallery";

const APPEARANCES = {
  incoming: {
    className: "rounded-bl-md border border-border bg-card",
    color: "foreground",
    captionColor: "muted-foreground",
  },
  outgoing: {
    className: "rounded-br-md bg-primary",
    color: "primary-foreground",
    captionColor: "primary-foreground",
  },
  failed: {
    className: "rounded-br-md bg-destructive-soft",
    color: "destructive",
    captionColor: "destructive",
  },
} satisfies Record<
  string,
  { className: string; color: ColorToken; captionColor: ColorToken }
>;

const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Message options" }];

interface BubbleProps {
  appearance: keyof typeof APPEARANCES;
  /** The time, or the progress of a transfer. */
  caption?: string;
  file: Omit<Attachment, "path"> | null;
  /** Fills the photo's frame when file is an image. */
  image: ReactNode;
  /** A press opens the file when this is set, and the options otherwise. */
  onOpenFile?: () => void;
  onShowOptions: () => void;
  statusIcon?: { name: IconName; label?: string };
  text: string | null;
}

export function Bubble({
  appearance,
  text,
  file,
  image,
  caption,
  statusIcon,
  onOpenFile,
  onShowOptions,
}: BubbleProps) {
  const { className, color, captionColor } = APPEARANCES[appearance];

  return (
    <PressableScale
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      className={clsx("min-h-11 justify-center rounded-[20px] p-1", className)}
      containerClassName={clsx(
        appearance === "incoming" ? "self-start" : "self-end",
        file?.kind === "image" ? "w-2/3" : "max-w-[82%]"
      )}
      onAccessibilityAction={onShowOptions}
      onLongPress={onShowOptions}
      onPress={onOpenFile ?? onShowOptions}
    >
      {file?.kind === "image" ? (
        <View
          aria-label="Photo"
          className="w-full overflow-hidden rounded-tile bg-muted"
          role="img"
          style={{ aspectRatio: getPhotoAspectRatio(file) }}
        >
          {image}
        </View>
      ) : null}
      <View className="px-2.5 py-1">
        {file?.kind === "pdf" ? (
          <View className="flex-row items-center gap-3 py-1">
            <IconTile
              icon="file-text"
              tone={appearance === "failed" ? "destructive" : "accent"}
            />
            <View className="shrink">
              <Text
                className="text-left"
                color={color}
                numberOfLines={2}
                variant="bodyStrong"
              >
                {file.fileName}
              </Text>
              <Text
                className="text-left"
                color={captionColor}
                variant="caption"
              >
                PDF · {formatFileSize(file.sizeBytes)}
              </Text>
            </View>
          </View>
        ) : null}
        {text ? <Text color={color}>{text}</Text> : null}
        {caption ? (
          <View className="flex-row items-center justify-end gap-1">
            <Text color={captionColor} variant="micro">
              {caption}
            </Text>
            {statusIcon ? (
              <View
                aria-label={statusIcon.label}
                role={statusIcon.label ? "img" : undefined}
              >
                <Icon color={captionColor} name={statusIcon.name} size={13} />
              </View>
            ) : null}
          </View>
        ) : null}
      </View>
    </PressableScale>
  );
}
