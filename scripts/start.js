// npm start [-- --port N --data DIR]
import { ensurePackages } from "./setup/packages.js";
import { ensurePrograms } from "./setup/programs.js";
import { stop } from "./setup/run.js";
import { ensureWebApp } from "./setup/webApp.js";

ensurePackages();
ensurePrograms(["ffmpeg"]);
if (!ensureWebApp()) stop("The web app did not build.");

// The server runs in this process, so that it gets the signals meant for it.
process.argv.splice(2, 0, "serve", "--local");
await import("../cli/bowling.js");
