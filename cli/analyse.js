import { Command } from "commander";
import { CLIP_LIMITS, isCaptureRate } from "../rules/clipLimits.js";
import { ARMS } from "../rules/profile.js";
import { LANGUAGES } from "../rules/wording.js";
import { untilStopped } from "./ending.js";
import { choiceOption, numberReader, readPath } from "./typedOptions.js";

const HELP_FOOTER = `
Example:
  bowling analyse --side delivery.mp4 --out result

Exit status:
  0  at least one measurement is valid
  1  nothing could be measured; analysis.json says why
  2  a bad option, or a file outside the clip rules`;

const LANGUAGE_NAMES = { english: "en", hindi: "hi" };

const collect = (path, earlier = []) => [...earlier, readPath(path)];

const readCaptureRate = numberReader(isCaptureRate, `Give a number from 1 to ${CLIP_LIMITS.maxFps}, such as 240.`, [
  "fps",
]);

export const analyseCommand = new Command("analyse")
  .alias("analyze")
  .description("measure one delivery, from up to four clips")
  .option("--side <file>", "a side-on clip; give it twice for one from each side", collect)
  .option("--front <file>", "a front-on clip", collect)
  .option("--back <file>", "a back-on clip", collect)
  .requiredOption("--out <dir>", "where to write analysis.json, the overlays and the key frames", readPath)
  .addOption(choiceOption("--arm <arm>", "the bowling arm; what the clip shows comes first", ARMS))
  .option("--capture-fps <n>", "frames per real second, for a clip that was slowed on export", readCaptureRate)
  .option("--allow-low-fps", `accept video under ${CLIP_LIMITS.minFps} fps, with rougher timings`)
  .option("--full", "add the report, the plan and report.pdf")
  .addOption(choiceOption("--lang <lang>", "the language of the results", LANGUAGES, LANGUAGE_NAMES).default("en"))
  .addHelpText("after", HELP_FOOTER)
  .action(async (options) => {
    const { runAnalysis } = await import("./runAnalysis.js");
    process.exitCode = await untilStopped((signal) => runAnalysis(options, signal));
  });
