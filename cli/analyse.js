import { Command, InvalidArgumentError, Option } from "commander";
import { CLIP_LIMITS, isCaptureRate } from "../rules/clipLimits.js";
import { ARMS } from "../rules/profile.js";
import { LANGUAGES } from "../rules/wording.js";
import { untilStopped } from "./ending.js";

const HELP_FOOTER = `
Example:
  bowling analyse --side delivery.mp4 --out result

Exit status:
  0  at least one measurement is valid
  1  nothing could be measured; analysis.json says why
  2  a bad option, or a file outside the clip rules`;

const collect = (path, earlier = []) => [...earlier, path];

function parseCaptureRate(text) {
  const fps = Number(text.replace(/\s*fps$/i, ""));
  if (!isCaptureRate(fps))
    throw new InvalidArgumentError(`Give a number from 1 to ${CLIP_LIMITS.maxFps}, such as 240.`);
  return fps;
}

function parseFolder(path) {
  if (!path.trim()) throw new InvalidArgumentError("Name a folder.");
  return path;
}

export const analyseCommand = new Command("analyse")
  .alias("analyze")
  .description("measure one delivery, from up to four clips")
  .option("--side <file>", "a side-on clip; give it twice for one from each side", collect)
  .option("--front <file>", "a front-on clip", collect)
  .option("--back <file>", "a back-on clip", collect)
  .requiredOption("--out <dir>", "where to write analysis.json, the overlays and the key frames", parseFolder)
  .addOption(new Option("--arm <arm>", "the bowling arm; what the clip shows comes first").choices(ARMS))
  .option("--capture-fps <n>", "frames per real second, for a clip that was slowed on export", parseCaptureRate)
  .option("--allow-low-fps", `accept video under ${CLIP_LIMITS.minFps} fps, with rougher timings`)
  .option("--full", "add the report, the plan and report.pdf")
  .addOption(new Option("--lang <lang>", "the language of the results").choices(LANGUAGES).default("en"))
  .addHelpText("after", HELP_FOOTER)
  .action(async (options) => {
    const { runAnalysis } = await import("./runAnalysis.js");
    process.exitCode = await untilStopped((signal) => runAnalysis(options, signal));
  });
