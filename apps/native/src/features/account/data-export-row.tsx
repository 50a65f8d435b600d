import { ApiError } from "@sutura/api/api-error";
import { buildAuthHeaders } from "@sutura/api/authorizer";
import { API_PATH_PREFIX } from "@sutura/api/client";
import { useMutation } from "@tanstack/react-query";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { apiClient, authorize } from "@/lib/api/client";
import { API_ORIGIN } from "@/lib/env";
import { useServices } from "@/services/app-services";
import type { FileService } from "@/services/file-service";

async function shareDataExport(files: FileService): Promise<void> {
  // A download to disk reports no status, so an ordinary request first refreshes an expired token.
  await apiClient.GET("/me");
  await authorize((accessToken) =>
    files
      .shareRemoteFile({
        url: `${API_ORIGIN}${API_PATH_PREFIX}/me/export`,
        headers: buildAuthHeaders(accessToken),
        fileName: "sutura-data.zip",
      })
      .catch(() => {
        throw new ApiError("network_error", "the export download failed");
      })
  );
}

export function DataExportRow() {
  const { files } = useServices();
  const download = useMutation({ mutationFn: () => shareDataExport(files) });
  return (
    <ListRow
      leading={<IconTile icon="download" size={40} />}
      onPress={download.isPending ? undefined : download.mutate}
      subtitle={
        download.isPending ? "Downloading…" : "A zip of your records and files"
      }
      title="Download my data"
    />
  );
}
