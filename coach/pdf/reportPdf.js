import { setImmediate } from "node:timers/promises";
import { inLanguage } from "../../rules/wording.js";
import { removeForbiddenDeep } from "../forbidden.js";
import { coachWords } from "../say.js";
import { drawDrills, drawFindings, drawPlan, drawScorecard } from "./advicePages.js";
import { drawKeyFrames, drawMeasurements } from "./deliveryPages.js";
import { openSheet, STYLES, WIDTH } from "./sheet.js";

const SCORE_WIDTH = 110;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F/gu;

function longDate(date, t) {
  const [year, month, day] = date.split("-").map(Number);
  return `${day} ${t("report.months").split(" ")[month - 1]} ${year}`;
}

function drawHead(sheet, { actionScore, disclaimers }, { bowlerName, date }, { t }) {
  const name = bowlerName ? [[STYLES.heading, bowlerName.replace(EMOJI, "").trim()]] : [];
  sheet.row(
    [
      {
        width: WIDTH - SCORE_WIDTH,
        lines: [[STYLES.title, t("report.title")], ...name, [STYLES.body, longDate(date, t)]],
      },
      {
        x: WIDTH - SCORE_WIDTH,
        width: SCORE_WIDTH,
        align: "right",
        lines: [
          [STYLES.label, t("report.actionScore")],
          [STYLES.score, String(actionScore)],
          [STYLES.note, "/ 100"],
        ],
      },
    ],
    { rule: true, after: 14 },
  );
  sheet.block(...disclaimers.map((text) => [STYLES.note, text]));
}

/** A full analysis as a PDF in its report language. `readImage` gives the JPEG behind a key frame's URL. */
export async function reportPdf({ analysis, bowlerName, date, readImage }) {
  const lang = analysis.reportLang;
  const words = coachWords(lang);
  const shown = removeForbiddenDeep(inLanguage(analysis, lang));
  const urls = shown.clips.flatMap(({ keyFrames }) => keyFrames.map(({ imageUrl }) => imageUrl));
  const images = new Map(await Promise.all(urls.map(async (url) => [url, await readImage(url)])));

  const sheet = openSheet({ title: words.t("report.title"), lang: lang === "hinglish" ? "hi-Latn" : lang });
  drawHead(sheet, shown, { bowlerName, date }, words);
  for (const draw of [drawScorecard, drawFindings, drawKeyFrames, drawMeasurements, drawPlan, drawDrills]) {
    // Shaping text is slow, so a server gets to answer others between the sections.
    await setImmediate();
    draw(sheet, shown, words, images);
  }
  return sheet.finish((page, pages) => words.t("report.page", { page, pages }));
}
