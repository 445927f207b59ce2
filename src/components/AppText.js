import { Text } from "react-native";
import { TONES } from "../theme";
import { classes } from "../utils/classes";

const VARIANTS = {
  display: "text-4xl tablet:text-4xl-wide font-extrabold",
  title: "text-3xl tablet:text-3xl-wide font-extrabold",
  figure: "text-2xl tablet:text-2xl-wide font-extrabold",
  heading: "text-xl tablet:text-xl-wide font-bold",
  section: "text-lg tablet:text-lg-wide font-bold",
  subheading: "text-lg tablet:text-lg-wide font-bold",
  label: "text-base tablet:text-base-wide font-semibold",
  body: "text-base tablet:text-base-wide text-ink-soft",
  caption: "text-sm tablet:text-sm-wide text-hint-ink",
  micro: "text-xs tablet:text-xs-wide font-semibold text-hint-ink",
};
const HEADINGS = ["heading", "section"];

export default function AppText({ variant = "body", tone, className, ...props }) {
  return (
    <Text
      role={HEADINGS.includes(variant) ? "heading" : undefined}
      maxFontSizeMultiplier={1.6}
      className={classes("text-ink", VARIANTS[variant], TONES[tone]?.text, className)}
      {...props}
    />
  );
}
