import { press, seeText } from "./webApp.js";

const ENGINE_PATIENCE_MS = 600_000;

export const analysesOf = async (bowler) => (await bowler.get("/analyses")).body.analyses;

export const openNewAnalysis = (page) => page.getByRole("button", { name: /^Film (your first|a) delivery$/ }).click();

/** Chooses `file` (a path, or Playwright's file object) for a slot of New Analysis, such as "Side-on". */
export async function offerFile(page, slot, file) {
  const heading = page.getByRole("button", { name: new RegExp(`^${slot}`) });
  if ((await heading.getAttribute("aria-expanded")) !== "true") await heading.click();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Pick a clip")]);
  await chooser.setFiles(file);
}

/** The same, for a clip that the app should accept. */
export async function pickClip(page, slot, file) {
  await offerFile(page, slot, file);
  await page.getByRole("button", { name: new RegExp(`^${slot}.* MB$`) }).waitFor();
}

export async function submitAnalysis(page, { tier = "pose" } = {}) {
  await page.getByRole("radio", { name: tier === "full" ? /^Full analysis/ : /^Pose analysis/ }).click();
  await press(page, "Analyse");
}

/** From Analysis Status: waits for the engine, and opens Analysis Detail. */
export async function openResults(page) {
  await page.getByRole("button", { name: "See your results" }).click({ timeout: ENGINE_PATIENCE_MS });
  await page.getByRole("tab", { name: "Video" }).waitFor();
}

export const seeFailure = (page) => page.getByText("This analysis failed").waitFor({ timeout: ENGINE_PATIENCE_MS });

/** From Home. */
export async function openLatestAnalysis(page) {
  await page.getByRole("button", { name: /Latest analysis/ }).click();
  await seeText(page, "Key frames");
}
