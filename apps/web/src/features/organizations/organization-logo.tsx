import { Award } from "lucide-react";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { IconTile } from "@/components/ui/icon-tile";
import { cn } from "@/lib/class-names";

interface OrganizationLogoProps {
  /** Sets the size. */
  className: string;
  logoUrl: string | null;
}

export function OrganizationLogo({
  logoUrl,
  className,
}: OrganizationLogoProps) {
  const placeholder = (
    <IconTile className={className} icon={Award} tone="info" />
  );
  return logoUrl ? (
    <AuthenticatedImage
      alt=""
      className={cn("shrink-0 rounded-tile", className)}
      fallback={placeholder}
      url={`${logoUrl}?variant=thumbnail`}
    />
  ) : (
    placeholder
  );
}
