import { useState } from "react";
import { useServices } from "@/services/app-services";
import { createUploadSubmitter, type ProgressByPath } from "./upload-submitter";

export function useAttachmentUpload() {
  const { files } = useServices();
  const [progressByPath, setProgressByPath] = useState<ProgressByPath>({});

  return {
    submitWithUploads: createUploadSubmitter(files, setProgressByPath),
    progressByPath,
  };
}
