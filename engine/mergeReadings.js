// Each clip's Reading in, the one measurement table out.
import { MEASUREMENTS } from "../rules/measurementList.js";

// A difference has to agree with the rows that it is the difference of, so each set comes from one clip.
const FROM_ONE_CLIP = [
  ["front_knee_ffc", "front_knee_release", "front_knee_brace", "front_knee_lowest"],
  ["trunk_forward_ffc", "trunk_forward_release", "trunk_flexion"],
];

const rowOf = ({ reading }, code) => reading.rows.find((row) => row.code === code);
const isValid = (row) => (row?.value ?? null) !== null;

function sourceOf({ code, views }, clips) {
  const eligible = clips.filter(({ view }) => views.includes(view));
  const codes = FROM_ONE_CLIP.find((set) => set.includes(code)) ?? [code];
  return (
    eligible.find((clip) => codes.some((other) => isValid(rowOf(clip, other)))) ??
    eligible.find(({ reading }) => !reading.problem) ??
    eligible[0]
  );
}

/**
 * Every measurement, from the first eligible clip that supports it. Nothing is averaged. Words are added later.
 *
 * @param clips `{ view, reading }`, in the order given
 */
export function mergeReadings(clips) {
  return MEASUREMENTS.map((measurement) => {
    const { code, unit, views } = measurement;
    const source = sourceOf(measurement, clips);
    const row = source && rowOf(source, code);
    const valid = isValid(row);
    const noView = views.includes("side") ? "needs_side_view" : "needs_end_view";
    return {
      code,
      value: valid ? row.value : null,
      uncertainty: valid ? row.uncertainty : null,
      unit,
      sourceView: source?.view ?? views[0],
      status: valid ? "valid" : "unsupported",
      reasonCode: valid ? null : (row?.reasonCode ?? source?.reading.problem ?? noView),
      ...(source?.reading.problemParams && { reasonParams: source.reading.problemParams }),
      variant: valid ? (row.variant ?? null) : null,
      clipIndex: source ? clips.indexOf(source) : null,
      frameIndex: row?.frameIndex ?? null,
    };
  });
}
