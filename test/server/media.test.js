import { after, before, describe } from "node:test";
import { startTestServer } from "../support/testServer.js";
import { needsSeaweed, startSeaweed } from "../support/seaweed.js";
import { mediaCases } from "./mediaCases.js";
import { uploadCases } from "./uploadCases.js";

function withStore(openStore) {
  const context = {};
  let store;
  before(async () => {
    store = await openStore();
    context.server = await startTestServer({ env: store?.env });
  });
  after(async () => {
    await context.server?.close();
    await store?.close();
  });
  uploadCases(context);
  mediaCases(context);
}

describe("with media in the data folder", () => withStore(() => null));
describe("with media in an S3 store", needsSeaweed, () => withStore(startSeaweed));
