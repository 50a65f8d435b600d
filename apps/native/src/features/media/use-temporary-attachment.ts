import { useEffect, useState } from "react";
import { useServices } from "@/services/app-services";
import { type Attachment, deleteAttachment } from "./attachment";

/** State for a form's single attachment. Its file is deleted when it is replaced or the form closes. */
export function useTemporaryAttachment() {
  const { files } = useServices();
  const [attachment, setAttachment] = useState<Attachment | null>(null);

  useEffect(() => {
    if (attachment) {
      return () => deleteAttachment(files, attachment);
    }
  }, [attachment, files]);

  return [attachment, setAttachment] as const;
}
