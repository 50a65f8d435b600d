import { buildAuthHeaders } from "@sutura/api/authorizer";
import { readData, sendRequest } from "@sutura/api/client";
import { MAX_SIZE_BYTES, validateFileSize } from "@sutura/domain/media";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { downscalePhoto } from "@/lib/downscale-photo";
import { authorize, TRANSFER_TIMEOUT_MS, transferClient } from "./client";

/** url is relative to the origin, like a user's photoUrl or the result of getMediaUrl. */
export async function fetchFile(url: string): Promise<Blob> {
  const response = await authorize((accessToken) =>
    sendRequest(
      new Request(url, { headers: buildAuthHeaders(accessToken) }),
      TRANSFER_TIMEOUT_MS
    )
  );
  return response.blob();
}

export function useFileQuery(url: string) {
  return useQuery({
    queryKey: ["file", url],
    queryFn: () => fetchFile(url),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 60_000,
  });
}

export function useObjectUrl(blob: Blob | undefined): string | undefined {
  const [entry, setEntry] = useState<{ blob: Blob; url: string }>();

  useEffect(() => {
    if (blob) {
      const url = URL.createObjectURL(blob);
      setEntry({ blob, url });
      return () => URL.revokeObjectURL(url);
    }
    setEntry(undefined);
  }, [blob]);

  return entry?.blob === blob ? entry?.url : undefined;
}

export function saveFile(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The bodySerializer of a multipart route. */
export function buildFormData(body: Record<string, string | Blob>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) {
    formData.set(name, value);
  }
  return formData;
}

export async function uploadMedia(selectedFile: File) {
  const kind = selectedFile.type === "application/pdf" ? "pdf" : "image";
  const file =
    kind === "image" && selectedFile.size > MAX_SIZE_BYTES.image
      ? await downscalePhoto(selectedFile)
      : selectedFile;
  validateFileSize(kind, file.size);
  return await readData(
    transferClient.POST("/media", {
      body: { file },
      bodySerializer: buildFormData,
    })
  );
}
