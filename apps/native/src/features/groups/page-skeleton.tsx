import {
  CardSkeletons,
  HeaderCardSkeleton,
  SkeletonGroup,
} from "@/components/ui/skeleton";

/** A header card above posts, as on a group's or an organization's screen. */
export function PageSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <HeaderCardSkeleton className="h-48" />
      </SkeletonGroup>
      <CardSkeletons count={2} />
    </>
  );
}
