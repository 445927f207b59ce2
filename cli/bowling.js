#!/usr/bin/env node
import { createRequire } from "node:module";
import { Command } from "commander";
import { analyseCommand } from "./analyse.js";
import { EXIT, oneLine } from "./ending.js";
import { serveCommand } from "./serve.js";
import { workerCommand } from "./worker.js";

const { description, version } = createRequire(import.meta.url)("../package.json");

const program = new Command("bowling")
  .description(description)
  .version(version)
  .configureOutput({ outputError: (text, write) => write(oneLine(text.replace(/^error: /, ""))) })
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? EXIT.done : EXIT.refused));

// Each of these files loads its work only when its command runs.
for (const command of [analyseCommand, serveCommand, workerCommand]) {
  program.addCommand(command.copyInheritedSettings(program));
}

await program.parseAsync();
