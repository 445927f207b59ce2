import { DRILLS, DRILLS_FOR_GAP } from "../drills.js";

/**
 * How hard a week is, from the light week (0) to the peak (3). We do not know the bowler's age, so bowling keeps within
 * Cricket Australia's junior pattern: a whole session, drills included, is one spell of at most 30 balls.
 */
const LEVELS = [
  { drillSets: 1, overs: 1, sets: 2, scale: 0.75, effort: 5 },
  { drillSets: 2, overs: 1, sets: 2, scale: 1, effort: 6 },
  { drillSets: 2, overs: 2, sets: 3, scale: 1, effort: 7 },
  { drillSets: 2, overs: 3, sets: 3, scale: 1.25, effort: 7 },
];
export const PEAK_LEVEL = LEVELS.length - 1;
export const STANDARD_WEEKS = [{ level: 1 }, { level: 2 }, { level: 3 }, { level: 0 }];

const BALLS_PER_DRILL_SET = 3;
const MOBILITY_EFFORT = 2;

/** Morning and evening for each day. Three bowling days, each with a day between. */
const WEEK = [
  ["loosen", "bowling"],
  ["ground", "legs"],
  ["loosen", "bowling"],
  ["core", "stretch"],
  ["loosen", "bowling"],
  ["ground", "wholeBody"],
  ["walk", "stretch"],
];

/** Each kind of session takes up to `fromGaps` of the bowler's own drills, and fills up to `size` from `usual`. */
const SESSIONS = {
  bowling: { type: "bowling", fromGaps: 2, size: 2, usual: ["target_bowls", "jog_through_bowls"] },
  ground: { type: "ground", fromGaps: 3, size: 3, usual: ["build_up_runs", "skipping", "pogo_hops"] },
  legs: { type: "gym", fromGaps: 2, size: 4, usual: ["squat", "glute_bridge", "calf_raise", "dead_bug"] },
  wholeBody: { type: "gym", fromGaps: 2, size: 4, usual: ["push_up", "band_row", "squat", "glute_bridge"] },
  core: { type: "gym", fromGaps: 0, size: 3, usual: ["dead_bug", "side_plank", "glute_bridge"] },
  loosen: { type: "mobility", fromGaps: 0, size: 3, usual: ["leg_swings", "open_book", "ankle_rocks"] },
  stretch: {
    type: "mobility",
    fromGaps: 0,
    size: 3,
    usual: ["hip_flexor_stretch", "hamstring_stretch", "calf_stretch"],
  },
  walk: { type: "mobility", fromGaps: 0, size: 1, usual: ["easy_walk"] },
};

/** The gaps' drills of one type: the top gap's first, then the others taking turns from one such session to the next. */
function gapDrills(gaps, type, level, turn) {
  const lists = gaps.map((gap) => DRILLS_FOR_GAP[gap].filter((id) => DRILLS[id].type === type));
  const [top = [], ...others] = lists.filter((list) => list.length > 0);
  const cut = turn % Math.max(others.length, 1);
  const ordered = [top, ...others.slice(cut), ...others.slice(0, cut)];
  // A gap has one bowling drill at a time, which gets harder with the weeks.
  if (type === "bowling") return ordered.flatMap((list) => list.slice(0, Math.max(level, 1)).slice(-1));
  return [...ordered.flatMap((list) => list.slice(0, 1)), ...ordered.flatMap((list) => list.slice(1))];
}

function dose(id, { level, extraSet }) {
  const { type, amount, unit } = DRILLS[id];
  const { drillSets, overs, sets, scale } = LEVELS[level];
  if (id === "full_run_up") return { sets: overs, count: 6 };
  if (type === "bowling") return { sets: drillSets, count: BALLS_PER_DRILL_SET };
  if (type === "mobility") return { sets: unit === "minutes" ? 1 : 2, count: amount };
  return { sets: sets + (extraSet ? 1 : 0), count: Math.round(amount * scale) };
}

function buildSession(kind, turn, load, gaps, t) {
  const { type, fromGaps, size, usual } = SESSIONS[kind];
  const own = [...new Set(gapDrills(gaps, type, load.level, turn))].slice(0, fromGaps);
  const ids = [...new Set([...own, ...usual])].slice(0, size);
  if (type !== "mobility") ids.unshift("warm_up");
  if (type === "bowling") ids.push("full_run_up");

  const doses = ids.map((id) => ({ id, ...DRILLS[id], ...dose(id, load) }));
  return {
    type,
    title: t(`plan.sessions.${kind}`),
    balls: doses.reduce((sum, { unit, sets, count }) => sum + (unit === "balls" ? sets * count : 0), 0),
    effort: type === "mobility" ? MOBILITY_EFFORT : LEVELS[load.level].effort,
    exercises: doses.map(({ id, sets, count, unit, restSec }) => ({
      id,
      name: t(`drills.${id}.name`),
      sets,
      reps: t(`plan.reps.${unit}`, { amount: count }),
      restSec: unit === "minutes" ? 0 : restSec,
    })),
  };
}

function buildWeek(week, load, gaps, t) {
  const turns = { bowling: 0, gym: 0, ground: 0, mobility: 0 };
  return WEEK.flatMap((kinds, index) =>
    ["morning", "evening"].map((slot, half) => {
      const { type, fromGaps } = SESSIONS[kinds[half]];
      const turn = fromGaps > 0 ? turns[type]++ : 0;
      const day = index + 1;
      return { id: `w${week}d${day}-${slot}`, week, day, slot, ...buildSession(kinds[half], turn, load, gaps, t) };
    }),
  );
}

/** A plan says the same few dozen things 500 times, and looking each up is most of the work of building it. */
function remembering(t) {
  const said = new Map();
  return (key, params) => {
    const asked = key + JSON.stringify(params);
    if (!said.has(asked)) said.set(asked, t(key, params));
    return said.get(asked);
  };
}

/** Four weeks around `gaps` (category ids, most important first). Day 1 of week 1 is `startDate`. */
export function buildPlan({ gaps, startDate, weeks = STANDARD_WEEKS }, translate) {
  const t = remembering(translate);
  return {
    startDate,
    nutrition: t("plan.nutrition"),
    workload: t("plan.workload"),
    weeks: weeks.map(({ level, change }, index) => ({
      week: index + 1,
      focus: t(`plan.focus.${index === weeks.length - 1 ? "last" : level}`),
      adaptation: change ? t(`plan.changes.${change}`) : null,
    })),
    sessions: weeks.flatMap((load, index) => buildWeek(index + 1, load, gaps, t)),
  };
}
