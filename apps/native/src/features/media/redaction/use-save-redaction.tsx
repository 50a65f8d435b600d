import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import type { View } from "react-native";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useServices } from "@/services/app-services";
import { deleteAttachment, keepAttachment } from "../attachment";
import type { Box } from "./box-geometry";
import { CaptureSurface } from "./capture-surface";
import { flattenPhoto } from "./flatten-photo";
import type { Photo } from "./redacted-photo";
import { getReplacementHandler } from "./replacement-handlers";

/** The caller renders captureSurface. The form's photo changes only after every other step has succeeded. */
export function useSaveRedaction(photo: Photo, handlerId: string) {
  const { files } = useServices();
  const userId = useCurrentUser().id;
  const [captureSurface, setCaptureSurface] = useState<ReactNode>(null);

  function mountCaptureSurface(boxes: Box[]): Promise<View | null> {
    return new Promise((resolve, reject) =>
      setCaptureSurface(
        <CaptureSurface
          boxes={boxes}
          onError={reject}
          onReady={resolve}
          photo={photo}
        />
      )
    );
  }

  const redaction = useMutation({
    async mutationFn(boxes: Box[]) {
      const view = await mountCaptureSurface(boxes);
      const flattenedFile = await flattenPhoto(view, photo);
      const replacement = await keepAttachment(files, userId, flattenedFile);
      const replacePhoto = getReplacementHandler(handlerId);
      if (!replacePhoto) {
        deleteAttachment(files, replacement);
        throw new Error(`handlerId ${handlerId} is no longer registered`);
      }
      replacePhoto(replacement);
    },
    onSettled: () => setCaptureSurface(null),
    meta: { hasInlineError: true },
  });

  return { redaction, captureSurface };
}
