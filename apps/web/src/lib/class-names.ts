import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: {
      text: ["title", "section", "caption"],
      radius: ["card", "tile", "field"],
      shadow: ["card", "overlay"],
    },
  },
});

/** Joins class names. Of two conflicting Tailwind classes, the later one wins. */
export function cn(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
