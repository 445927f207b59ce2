import assert from "node:assert/strict";
import { existsSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { deploymentFor } from "../support/deployment.js";
import { needsSeaweed, startSeaweed } from "../support/seaweed.js";
import { runsIn } from "../support/standInEngine.js";
import { needsPostgres } from "../support/testDatabase.js";
import { waitFor } from "../support/waitFor.js";
import { fullAnalysis } from "./checks.js";

const needsBoth = { skip: needsPostgres.skip || needsSeaweed.skip };

test(
  "thirty clips at once, through two servers and two workers with no shared folder, each run once",
  needsBoth,
  async (t) => {
    const seaweed = await startSeaweed();
    t.after(() => seaweed.close());
    const deployment = await deploymentFor(t, { postgres: true, env: seaweed.env });
    const [log, hold] = ["runs.log", "go"].map(deployment.inFolder);
    // All at once on an empty database, so that they also race to set it up.
    const serve = () => deployment.startServer({ worker: false });
    const started = await Promise.all([serve(), serve(), deployment.startWorker(), deployment.startWorker()]);
    const [firstUrl, secondUrl] = started.map(({ url }) => url);

    deployment.url = firstUrl;
    const user = await deployment.signIn({ packs: 6 });
    const names = Array.from({ length: 30 }, (_, index) => `clip-${index}`);
    const submitted = await Promise.all(names.map((name) => user.submit(fullAnalysis({ log, hold, name }))));
    await waitFor(() => runsIn(log).length === 2, "both workers to be tracking");
    writeFileSync(hold, "");

    for (const { id } of submitted) {
      deployment.url = secondUrl;
      const { status, clips } = await user.settled(id);
      const linkOnFirst = clips[0].overlayUrl.replace(secondUrl, firstUrl);
      assert.deepEqual([status, (await deployment.request("GET", linkOnFirst)).status], ["done", 200]);
    }
    assert.deepEqual(
      runsIn(log)
        .map(({ name }) => name)
        .sort(),
      names.toSorted(),
    );
    assert.deepEqual([(await user.me()).credits, existsSync(deployment.dataDir)], [0, false]);
  },
);
