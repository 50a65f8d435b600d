import { ImageOff } from "lucide-react";
import type { CSSProperties, ReactNode } from "react";
import { useFileQuery, useObjectUrl } from "@/lib/api/files";
import { cn } from "@/lib/class-names";
import { Skeleton } from "./skeleton";

interface AuthenticatedImageProps {
  alt: string;
  /** Sets the size, which the loading and error states share. */
  className: string;
  /** Replaces the loading and error states. */
  fallback?: ReactNode;
  style?: CSSProperties;
  url: string;
}

/** An img element cannot send the access token, so the file is fetched and shown from memory. */
export function AuthenticatedImage({
  url,
  alt,
  fallback,
  className,
  style,
}: AuthenticatedImageProps) {
  const fileQuery = useFileQuery(url);
  const objectUrl = useObjectUrl(fileQuery.data);

  if (objectUrl) {
    return (
      // biome-ignore lint/correctness/useImageSize: className sets the size.
      <img
        alt={alt}
        className={cn("object-cover", className)}
        src={objectUrl}
        style={style}
      />
    );
  }
  if (fallback !== undefined) {
    return fallback;
  }
  return fileQuery.isError ? (
    <span
      aria-label="This image didn’t load"
      className={cn("grid place-items-center bg-muted", className)}
      role="img"
    >
      <ImageOff className="size-5 text-muted-foreground" />
    </span>
  ) : (
    <Skeleton className={className} />
  );
}
