import { ApiError } from "@sutura/api/api-error";
import { buildAuthHeaders } from "@sutura/api/authorizer";
import { sendRequest } from "@sutura/api/client";
import { useMutation } from "@tanstack/react-query";
import { showToast } from "@/components/ui/toast";
import { authorize } from "@/lib/api/client";
import { API_ORIGIN } from "@/lib/env";
import { useServices } from "@/services/app-services";

// 20 MB take 7 minutes at 400 kbit/s.
const DOWNLOAD_TIMEOUT_MS = 600_000;

interface RemoteFile {
  fileName: string;
  mime: string;
  /** Relative to the server's origin. */
  url: string;
}

async function downloadBytes(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await authorize((accessToken) =>
    sendRequest(
      new Request(API_ORIGIN + url, { headers: buildAuthHeaders(accessToken) }),
      DOWNLOAD_TIMEOUT_MS
    )
  );
  const buffer = await response.arrayBuffer().catch(() => null);
  // On Android, an interrupted download resolves with the part that arrived.
  const expectedSizeBytes = Number(response.headers.get("Content-Length"));
  if (!buffer || buffer.byteLength < expectedSizeBytes) {
    throw new ApiError(
      "network_error",
      `the download of ${url} was interrupted`
    );
  }
  return new Uint8Array(buffer);
}

/** A mutation that downloads a file and shows it in the system's viewer. */
export function useOpenFile() {
  const { files } = useServices();
  return useMutation({
    mutationFn: ({ url }: RemoteFile) => downloadBytes(url),
    onSuccess(bytes, { fileName, mime }) {
      files
        .openFile({ bytes, fileName, mime })
        .catch(() =>
          showToast("No app on this phone can open this file.", "destructive")
        );
    },
    gcTime: 0,
  });
}
