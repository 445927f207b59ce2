import { GROUP_COLOURS, MEASUREMENTS } from "../../rules/measurementList";

/** A measurement's entry in the list. Undefined for a code that a newer server added. */
export const definitionOf = (code) => MEASUREMENTS.find((measurement) => measurement.code === code);

export const colourOf = (code) => GROUP_COLOURS[definitionOf(code)?.group];

// The main angles at each moment, to show beside its frame.
const AT_MOMENT = {
  bfc: ["back_knee_bfc", "trunk_forward_bfc"],
  ffc: ["front_knee_ffc", "trunk_forward_ffc", "arm_angle_ffc"],
  release: ["front_knee_release", "trunk_forward_release", "trunk_sideways_release", "arm_angle_release"],
};

/** The angles that were taken from one clip at one moment. */
export const anglesAt = ({ measurements }, clipIndex, type) =>
  measurements.filter((row) => row.clipIndex === clipIndex && AT_MOMENT[type].includes(row.code));

/** How many measurements the footage supported, as the blanks of "analysis.measured". */
export const coverageOf = ({ measurements }) => ({
  valid: measurements.filter(({ status }) => status === "valid").length,
  total: measurements.length,
});
