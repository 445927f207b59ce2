// The app's sync rules against the real routes and database, over a network that drops, repeats and delays requests.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import * as fc from "fast-check";
import { EMPTY_LOG, syncLog, unsentCount, withDeleted, withSaved } from "../../../rules/trainingSync.js";
import { startTestServer } from "../../support/testServer.js";
import { sessionOn } from "../../support/trainingSessions.js";

const NOW = Date.parse("2025-06-01T12:00:00Z");

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

/** Each request of a sync goes through `carry(send, request)`, which decides its fate. */
function phoneOf(bowler) {
  async function call(method, path, body) {
    const { status, body: answer } = await bowler[method](`/training-sessions${path}`, body);
    if (status >= 400) throw Object.assign(new Error(answer.error.message), { status });
    return answer;
  }
  const phone = {
    log: EMPTY_LOG,
    save: (session, now = NOW) => (phone.log = withSaved(phone.log, session, now)),
    sync(carry = (send) => send()) {
      const request = (method, path, body) => carry(() => call(method, path, body), { method, body });
      return syncLog({
        read: () => phone.log,
        update: (change) => (phone.log = change(phone.log)),
        server: {
          put: (session) => request("put", `/${session.id}`, session),
          remove: (id) => request("delete", `/${id}`),
          changes: ({ since }) => request("get", `?since=${since}&limit=3`),
        },
      });
    },
  };
  return phone;
}

const failWith = (status) => Promise.reject(Object.assign(new Error(`Failed with ${status}`), { status }));
const statesOf = (phone) => phone.log.sessions.map((session) => session.syncState);

test("one session that the server refuses does not block the rest, and syncs once it is mended", async () => {
  const phone = phoneOf(await server.signIn());
  const wrongClock = sessionOn("2999-01-01");
  [wrongClock, sessionOn("2025-01-06")].forEach((session) => phone.save(session));
  await phone.sync();
  assert.deepEqual(statesOf(phone), ["local", "synced"]);
  assert.equal(phone.log.sessions[0].refused, true);

  phone.save({ ...phone.log.sessions[0], startedAt: "2025-01-07T10:00:00Z" });
  await phone.sync();
  assert.deepEqual(statesOf(phone), ["synced", "synced"]);
  assert.equal(phone.log.sessions[0].refused, undefined);
});

test("a server fault on one session lets the rest through, and asks for another try", async () => {
  const phone = phoneOf(await server.signIn());
  [sessionOn("2025-01-07", { balls: 13 }), sessionOn("2025-01-06")].forEach((session) => phone.save(session));
  const sync = phone.sync((send, { body }) => (body?.balls === 13 ? failWith(500) : send()));
  await assert.rejects(sync, { status: 500 });
  assert.deepEqual(statesOf(phone), ["local", "synced"]);
});

test("a 401 or an outage stops a sync and changes nothing", async () => {
  const phone = phoneOf(await server.signIn());
  phone.save(sessionOn("2025-01-06"));
  const log = (phone.log = withDeleted(phone.log, "another"));
  for (const status of [0, 401, 429, 503])
    await assert.rejects(
      phone.sync(() => failWith(status)),
      { status },
    );
  assert.equal(phone.log, log);
});

test("an edit on a phone whose clock is behind still replaces the version it was made on", async () => {
  const bowler = await server.signIn();
  const [ahead, behind] = [phoneOf(bowler), phoneOf(bowler)];
  ahead.save(sessionOn("2025-01-06"));
  await ahead.sync();
  await behind.sync();
  behind.save({ ...behind.log.sessions[0], balls: 42 }, NOW - 3_600_000);
  await behind.sync();
  await ahead.sync();
  assert.equal(ahead.log.sessions[0].balls, 42);
});

test("random histories on two phones end the same everywhere, with nothing lost or revived", async () => {
  const change = fc.record({ kind: fc.constantFrom("add", "edit", "edit", "edit", "delete"), pick: fc.nat(5) });
  const fate = fc.record({
    kind: fc.constantFrom("fine", "fine", "fine", "fine", "repeated", "lost", "answer lost", "late"),
    meanwhile: fc.option(change, { freq: 2 }),
  });
  const sync = fc.record({ kind: fc.constant("sync"), fates: fc.array(fate, { maxLength: 4 }) });
  // Clocks are only a few milliseconds wide, so that they often tie or run backwards.
  const step = fc.record({ side: fc.nat(1), clock: fc.nat(4), action: fc.oneof(change, sync) });

  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 30, size: "max" }), async (steps) => {
    const bowler = await server.signIn();
    const phones = [phoneOf(bowler), phoneOf(bowler)];
    const versions = [];
    const deleted = new Set();
    const late = [];

    function apply(phone, { kind, pick }, clock) {
      const picked = phone.log.sessions[pick % phone.log.sessions.length];
      if (picked && kind === "delete") {
        deleted.add(picked.id);
        phone.log = withDeleted(phone.log, picked.id);
        return;
      }
      const base = picked && kind === "edit" ? picked : sessionOn(`2025-01-0${pick + 1}`, { id: randomUUID() });
      phone.save({ ...base, balls: versions.length }, NOW + clock);
      versions.push(phone.log.sessions.find((session) => session.id === base.id));
    }

    const shakyNetwork = (phone, fates, clock) => async (send) => {
      const { kind = "fine", meanwhile } = fates.shift() ?? {};
      if (kind === "late" || kind === "repeated") late.push(send);
      if (kind === "late" || kind === "lost") return failWith(0);
      const answer = await send();
      if (meanwhile) apply(phone, meanwhile, clock);
      return kind === "answer lost" ? failWith(0) : answer;
    };
    const expectOffline = (error) => assert.equal(error.status, 0, error.stack);
    const deliverLate = () =>
      late
        .pop()?.()
        .catch((error) => assert.equal(error.status, 404));

    for (const { side, clock, action } of steps) {
      const phone = phones[side];
      if (action.kind !== "sync") apply(phone, action, clock);
      else await phone.sync(shakyNetwork(phone, [...action.fates], clock)).catch(expectOffline);
      if (clock === 0) await deliverLate();
    }
    for (const phone of phones) await phone.sync();
    while (late.length > 0) await deliverLate();
    phones.push(phoneOf(bowler));
    for (const phone of phones) await phone.sync();

    const held = (await bowler.get("/training-sessions")).body.sessions.map(({ userId, ...session }) => session);
    for (const phone of phones) {
      assert.deepEqual(phone.log.sessions, held);
      assert.equal(unsentCount(phone.log), 0);
    }
    const kept = new Set(versions.map(({ id }) => id).filter((id) => !deleted.has(id)));
    assert.deepEqual(new Set(held.map(({ id }) => id)), kept);
    for (const { id, balls, updatedAt } of held) {
      assert.deepEqual([versions[balls].id, versions[balls].updatedAt], [id, updatedAt]);
      assert.ok(versions.every((version) => version.id !== id || version.updatedAt <= updatedAt));
    }
  });
  await fc.assert(property, { seed: 9, numRuns: 40 });
});
