import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { radii } from "../theme";

const merge = extendTailwindMerge({ extend: { theme: { borderRadius: Object.keys(radii) } } });

/** Joins class names. Of two that set the same property, the later wins. */
export const classes = (...names) => merge(clsx(names));
