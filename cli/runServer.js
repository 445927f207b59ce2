import { EXIT, oneLine, STOP_SIGNALS } from "./ending.js";

/** Runs a server or a worker until it is told to stop. `seams` are `startServer`'s. */
export async function runServer(options, seams) {
  const stopAsked = new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  // Loaded here, so that the other commands start without them.
  const { readSettings, SetupError } = await import("../server/settings.js");
  try {
    const settings = readSettings(process.env, options);
    const { startServer } = await import("../server/server.js");
    const { url, close } = await startServer(settings, seams);
    console.log(url ? `Listening on ${url}` : "Waiting for analyses");
    if (settings.local) console.log("Local mode: sign in with any email address and the code 000000.");
    await stopAsked;
    await close();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    process.stderr.write(oneLine(error.message));
    process.exitCode = EXIT.refused;
  }
}
