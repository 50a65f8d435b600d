import { cn } from "@/lib/class-names";

interface SkeletonProps {
  className?: string;
}

export function Skeleton({ className }: SkeletonProps) {
  return (
    <span
      className={cn(
        "block rounded-xl bg-muted motion-safe:animate-pulse",
        className
      )}
    />
  );
}

interface RowsSkeletonProps {
  rowCount?: number;
}

export function RowsSkeleton({ rowCount = 6 }: RowsSkeletonProps) {
  return (
    <div aria-label="Loading" role="progressbar">
      {[...new Array(rowCount).keys()].map((rowIndex) => (
        <div className="flex h-12 items-center gap-6 px-3" key={rowIndex}>
          <Skeleton className="h-4 flex-1" />
          <Skeleton className="h-4 flex-3" />
          <Skeleton className="h-6 flex-1 rounded-full" />
        </div>
      ))}
    </div>
  );
}
