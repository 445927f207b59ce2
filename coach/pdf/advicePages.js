import { describeDose } from "../plan/describe.js";
import { COLOURS, MARGIN, STYLES, WIDTH } from "./sheet.js";

const BAR = { x: 140, width: 130, height: 6 };

export function drawScorecard(sheet, { scorecard, scoreNote }, { t }) {
  sheet.heading(t("report.scorecard"));
  for (const { name, score, low, high, basis } of scorecard) {
    const notes = [t(`report.basis.${basis}`), ...(high > low ? [t("report.scoreRange", { low, high })] : [])];
    const top = sheet.row(
      [
        { width: BAR.x - 6, lines: [[STYLES.body, name]] },
        { x: 274, width: 36, align: "right", lines: [[STYLES.strong, `${score}/10`]] },
        { x: 320, width: WIDTH - 320, lines: [[STYLES.note, notes.join("; ")]] },
      ],
      { after: 3 },
    );
    const bar = (share, colour) => sheet.doc.rect(MARGIN + BAR.x, top + 3, BAR.width * share, BAR.height).fill(colour);
    bar(1, COLOURS.line);
    if (score > 0) bar(score / 10, COLOURS.accent);
  }
  sheet.block([STYLES.note, scoreNote]);
}

export function drawFindings(sheet, { findings, drills }, { t }) {
  const drillName = (id) => drills.find((drill) => drill.id === id).name;
  for (const [kind, heading, none] of [
    ["gap", "report.gaps", "report.noGaps"],
    ["strength", "report.strengths", "report.noStrengths"],
  ]) {
    sheet.heading(t(heading));
    const ofKind = findings.filter((finding) => finding.kind === kind);
    if (ofKind.length === 0) sheet.block([STYLES.body, t(none)]);
    ofKind.forEach(({ title, text, drillIds }, index) => {
      const named =
        drillIds.length > 0 ? [[STYLES.note, `${t("report.drills")}: ${drillIds.map(drillName).join("; ")}`]] : [];
      sheet.block([STYLES.strong, kind === "gap" ? `${index + 1}. ${title}` : title], [STYLES.body, text], ...named);
    });
  }
}

/** Room for a whole week, so that each can be printed and pinned up alone. */
const WEEK_HEIGHT = 560;
const DAY_WIDTH = 40;
const SESSION_WIDTH = (WIDTH - DAY_WIDTH) / 2;

function drawWeek(sheet, { week, focus, adaptation }, sessions, t) {
  sheet.need(WEEK_HEIGHT);
  sheet.block([STYLES.strong, t("plan.week", { week })], [STYLES.body, [focus, adaptation].filter(Boolean).join(" ")]);
  for (let day = 1; day <= 7; day += 1) {
    const cells = sessions
      .filter((session) => session.week === week && session.day === day)
      .map(({ slot, title, exercises }, index) => ({
        x: DAY_WIDTH + index * SESSION_WIDTH,
        width: SESSION_WIDTH - 8,
        lines: [
          [STYLES.label, `${t(`plan.slots.${slot}`)} · ${title}`],
          ...exercises.map((exercise) => [STYLES.small, `${exercise.name}: ${describeDose(exercise, t)}`]),
        ],
      }));
    sheet.row([{ width: DAY_WIDTH, lines: [[STYLES.label, t("plan.day", { day })]] }, ...cells], { rule: true });
  }
  sheet.doc.y += 8;
}

export function drawPlan(sheet, { plan }, { t }) {
  sheet.heading(t("report.plan"), WEEK_HEIGHT + 40);
  sheet.block([STYLES.body, plan.workload]);
  for (const week of plan.weeks) drawWeek(sheet, week, plan.sessions, t);
  sheet.heading(t("report.nutrition"));
  for (const line of plan.nutrition.split("\n")) sheet.block([STYLES.body, line]);
}

export function drawDrills(sheet, { drills }, { t }) {
  sheet.heading(t("report.howTo"));
  for (const { name, how } of drills) {
    sheet.row(
      [
        { width: 140, lines: [[STYLES.label, name]] },
        { x: 148, width: WIDTH - 148, lines: [[STYLES.small, how]] },
      ],
      { rule: true },
    );
  }
}
