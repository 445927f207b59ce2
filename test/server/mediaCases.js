import assert from "node:assert/strict";
import { test } from "node:test";
import { expectError, expectStatus } from "../support/apiClient.js";
import { waitFor } from "../support/waitFor.js";

/** Tests of serving media, for `context.server`. */
export function mediaCases(context) {
  const fetchLink = (url, headers) => context.server.request("GET", url, undefined, headers);

  async function doneAnalysis() {
    const user = await context.server.signIn();
    const analysis = await user.analyse();
    return { user, analysis, clip: analysis.clips[0] };
  }

  test("media is served by its link alone, whole or by range", async () => {
    const { analysis, clip } = await doneAnalysis();
    const types = [clip.overlayUrl, clip.landmarksUrl, clip.keyFrames[0].imageUrl, analysis.thumbnailUrl].map(
      async (url) => (await fetchLink(url)).headers.get("content-type").split(";")[0],
    );
    assert.deepEqual(await Promise.all(types), ["video/mp4", "application/json", "image/jpeg", "image/jpeg"]);

    const whole = expectStatus(200, await fetchLink(clip.overlayUrl));
    const size = whole.length;
    for (const [range, start, end] of [
      ["0-1", 0, 1],
      ["8-", 8, size - 1],
      ["-3", size - 3, size - 1],
      ["5-9999", 5, size - 1],
    ]) {
      const answer = await fetchLink(clip.overlayUrl, { range: `bytes=${range}` });
      assert.deepEqual(expectStatus(206, answer), whole.subarray(start, end + 1));
      assert.equal(answer.headers.get("content-range"), `bytes ${start}-${end}/${size}`);
    }
    expectError(416, "bad_range", await fetchLink(clip.overlayUrl, { range: `bytes=${size}-` }));
    assert.equal((await context.server.request("HEAD", clip.overlayUrl)).headers.get("content-length"), String(size));
  });

  test("a link opens its own file only, and only until it expires", async (t) => {
    const [mine, theirs] = [await doneAnalysis(), await doneAnalysis()];
    for (const field of ["overlayUrl", "sourceUrl"]) {
      const { pathname, search } = new URL(mine.clip[field]);
      const later = search.replace(/expires=\d/, "expires=9");
      for (const url of [pathname, pathname + later, new URL(theirs.clip[field]).pathname + search]) {
        expectError(403, "link_invalid", await fetchLink(url));
      }
    }
    t.mock.method(Date, "now", () => Date.parse(mine.analysis.mediaExpiresAt) + 1000);
    expectError(403, "link_expired", await fetchLink(mine.clip.overlayUrl));
    const renewed = await mine.user.analysis(mine.analysis.id);
    t.mock.restoreAll();
    expectStatus(200, await fetchLink(renewed.clips[0].overlayUrl));
  });

  test("a deleted analysis's links stop working", async () => {
    const { user, analysis, clip } = await doneAnalysis();
    await user.delete(`/analyses/${analysis.id}`);
    expectError(404, "not_found", await fetchLink(clip.sourceUrl));
    await waitFor(async () => (await fetchLink(clip.overlayUrl)).status === 404, "the overlay to be removed");
  });
}
