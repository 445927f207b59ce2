// Real, labelled clips, which are not part of the project: FOOTAGE_DIR holds labels.json and clips/.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { analyseClips } from "../../engine/index.js";
import { MOMENTS } from "../../rules/measurementList.js";
import { scratchFolder } from "../support/phoneFiles.js";

const { FOOTAGE_DIR } = process.env;
const options = { skip: !FOOTAGE_DIR && "FOOTAGE_DIR is not set" };
const labels = () => JSON.parse(readFileSync(join(FOOTAGE_DIR, "labels.json"), "utf8"));

const scratch = scratchFolder();

function analyse({ name, view, captureFps, profileArm, arm }) {
  const clips = [{ view, captureFps, path: join(FOOTAGE_DIR, "clips", `${name}.mp4`) }];
  return analyseClips({ clips, outDir: scratch.at(name), arm: profileArm ?? arm, allowLowFps: true });
}

/** A label gives each moment as a range of frames. */
function missedMoments({ frames, captureFps = 30 }, { clips: [{ events }] }) {
  const slack = Math.max(2, Math.floor(0.05 * captureFps));
  return MOMENTS.filter((type) => frames[type]).flatMap((type) => {
    const [first, last] = frames[type];
    const found = events.find((event) => event.type === type)?.frameIndex;
    return found >= first - slack && found <= last + slack
      ? []
      : [`${type} ${found ?? "not found"} (${first}-${last})`];
  });
}

test("on ten side-on clips in twelve, every moment is within two frames or 50 ms of its label", options, async (t) => {
  const sideOn = labels().filter(({ view, delivery }) => view === "side" && delivery);
  let hits = 0;
  for (const label of sideOn) {
    const analysis = await analyse(label);
    const missed = missedMoments(label, analysis);
    if (missed.length) t.diagnostic(`${label.name}: ${missed.join(", ")}`);
    else hits++;
    const unseen = analysis.measurements.filter(
      ({ code, value }) => label.unsupported?.includes(code) && value !== null,
    );
    assert.deepEqual(unseen, [], `${label.name} has values for what it does not show`);
  }
  assert.ok(hits / sideOn.length >= 10 / 12, `${hits} of ${sideOn.length} clips`);
});

test("clips without a delivery fail with a reason", options, async () => {
  const negatives = labels().filter(({ delivery }) => !delivery);
  assert.ok(negatives.length > 0);
  for (const label of negatives) {
    const { status, failReason } = await analyse(label);
    assert.equal(status, "failed", label.name);
    assert.match(failReason, /\w+ \w+/);
  }
});
