import { Command } from "commander";
import { runServer } from "./runServer.js";
import { readPath } from "./typedOptions.js";

export const workerCommand = new Command("worker")
  .description("run analyses for the servers that share DATABASE_URL")
  .option("--data <folder>", "the servers' data folder, unless media is in an S3 store", readPath, "data")
  .action(({ data }) => runServer({ api: false, dataDir: data }));
