const norm = (code, full, zero, source) => ({ code, full, zero, basis: "norm", source });
const ruleOfThumb = (code, full, zero) => ({ code, full, zero, basis: "rule_of_thumb", source: null });

/**
 * Every band that a score rests on. A measurement scores 10 at `full` or better, 0 at `zero` or worse, and in a straight
 * line between. A norm places `full` near or within one standard deviation of the published mean; every `zero` is our
 * own choice. The norms are second-hand figures from 3D laboratory capture.
 *
 * `weight` orders the gaps. It is highest for what Worthington (2013) linked to pace: the front knee, trunk flexion, a
 * late arm and the run-up. A category with a `topic` shares that category's finding.
 */
export const CATEGORIES = [
  { id: "front_leg", weight: 3, bands: [norm("front_knee_release", 165, 125, "Worthington 2010: 167 ± 19°")] },
  {
    id: "front_leg_hold",
    topic: "front_leg",
    weight: 3,
    bands: [
      ruleOfThumb("front_knee_lowest", 155, 115),
      norm("front_knee_brace", -10, -45, "Portus 2004: a knee that bends 10° after landing"),
    ],
  },
  {
    id: "landing",
    weight: 1.5,
    bands: [
      norm("front_knee_ffc", 158, 125, "Worthington 2010: 164 ± 6°"),
      norm("front_leg_plant", 32, 10, "Worthington 2010: 36 ± 4°"),
    ],
  },
  { id: "trunk_drive", weight: 2, bands: [norm("trunk_flexion", 23, 0, "Felton 2019: 31 ± 8°")] },
  { id: "falling_away", weight: 2, bands: [ruleOfThumb("trunk_sideways_release", 25, 55)] },
  { id: "arm_timing", weight: 2, bands: [ruleOfThumb("arm_angle_ffc", 90, 160)] },
  { id: "tempo", weight: 1, bands: [norm("ffc_to_release_time", 163, 320, "Andrews 2024, juniors: 126 ± 37 ms")] },
  {
    id: "back_foot",
    weight: 1,
    bands: [
      ruleOfThumb("back_foot_contact_time", 280, 520),
      norm("bfc_to_ffc_time", 256, 480, "Andrews 2024, juniors: 197 ± 59 ms"),
    ],
  },
  { id: "foot_strike", weight: 1, bands: [ruleOfThumb("foot_strike", 0, -30)] },
  { id: "bound", weight: 1, bands: [ruleOfThumb("bound_time", 400, 650)] },
  { id: "rhythm", weight: 2, bands: [ruleOfThumb("run_up_rhythm", 3.2, 1.5)] },
];
