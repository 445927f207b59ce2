import { inLanguage } from "../../rules/wording.js";
import { removeForbiddenDeep } from "../forbidden.js";
import { coachWords } from "../say.js";
import { drawDrills, drawFindings, drawPlan, drawScorecard } from "./advicePages.js";
import { drawBowlerName } from "./bowlerName.js";
import { drawKeyFrames, drawMeasurements, drawMovedMoments } from "./deliveryPages.js";
import { openSheet, STYLES, WIDTH } from "./sheet.js";

const SCORE_WIDTH = 110;

function longDate(date, t) {
  const [year, month, day] = date.split("-").map(Number);
  return `${day} ${t("report.months").split(" ")[month - 1]} ${year}`;
}

function drawHead(sheet, { actionScore, disclaimers }, { bowlerName, date }, { t }) {
  const width = WIDTH - SCORE_WIDTH;
  const top = sheet.row([{ width, lines: [[STYLES.title, t("report.title")]] }], { after: 0 });
  if (bowlerName) drawBowlerName(sheet, bowlerName, width);
  sheet.row([{ width, lines: [[STYLES.body, longDate(date, t)]] }]);

  sheet.doc.y = top;
  const score = [
    [STYLES.label, t("report.actionScore")],
    [STYLES.score, String(actionScore)],
    [STYLES.note, "/ 100"],
  ];
  sheet.row([{ x: width, width: SCORE_WIDTH, align: "right", lines: score }], { rule: true, after: 14 });
  sheet.block(...disclaimers.map((text) => [STYLES.note, text]));
}

/** A full analysis as a PDF in its report language. `images` is what `readKeyFrames` gives. */
export function reportPdf({ analysis, bowlerName, date, images }) {
  const lang = analysis.reportLang;
  const words = coachWords(lang);
  const shown = removeForbiddenDeep(inLanguage(analysis, lang));

  const sheet = openSheet({ title: words.t("report.title"), lang: lang === "hinglish" ? "hi-Latn" : lang });
  drawHead(sheet, shown, { bowlerName, date }, words);
  drawMovedMoments(sheet, shown, words);
  for (const draw of [drawScorecard, drawFindings, drawKeyFrames, drawMeasurements, drawPlan, drawDrills]) {
    draw(sheet, shown, words, images);
  }
  return sheet.finish((page, pages) => words.t("report.page", { page, pages }));
}
