import { useMutation } from "@tanstack/react-query";
import { Download } from "lucide-react";
import { fetchFile, saveFile } from "@/lib/api/files";
import { Button, type ButtonProps } from "./button";

interface DownloadButtonProps extends ButtonProps {
  fileName: string;
  url: string;
}

export function DownloadButton({
  url,
  fileName,
  children = "Download",
  ...props
}: DownloadButtonProps) {
  const download = useMutation({
    mutationFn: async () => saveFile(await fetchFile(url), fileName),
  });
  return (
    <Button
      icon={Download}
      isLoading={download.isPending}
      onClick={() => download.mutate()}
      variant="secondary"
      {...props}
    >
      {children}
    </Button>
  );
}
