import tokens from "./themeTokens.json";

// The Tailwind theme's values, for what cannot take a class name: icons, SVG, gradients and animated views.
export const { colours, radii, shadows, typeScale } = tokens;

/** Class names by tone. Written out in full so that Tailwind finds them. */
export const TONES = {
  action: { tint: "bg-action/10", text: "text-action-ink", fill: "bg-action-ink" },
  good: { tint: "bg-good/15", text: "text-good-ink", fill: "bg-good-ink" },
  warning: { tint: "bg-warning/15", text: "text-warning-ink", fill: "bg-warning-ink" },
  error: { tint: "bg-error/10", text: "text-error-ink", fill: "bg-error-ink" },
  pro: { tint: "bg-pro/10", text: "text-pro-ink", fill: "bg-pro-ink" },
  hint: { tint: "bg-hint/15", text: "text-hint-ink", fill: "bg-hint-ink" },
};
