import { Command } from "commander";
import { runServer } from "./runServer.js";
import { numberReader, readPath, readText } from "./typedOptions.js";

const isPort = (number) => Number.isInteger(number) && number >= 0 && number <= 65_535;
const readPort = numberReader(isPort, "A port is a number from 0 to 65535.");

export const serveCommand = new Command("serve")
  .description("serve the API and any exported web app, and run analyses")
  .option("--local", "for trying it on this machine: the code 000000 signs in, and purchases are free")
  .option("--host <address>", "the address to listen on", readText, "127.0.0.1")
  .option("--port <number>", "the port to listen on", readPort, 3000)
  .option("--data <folder>", "where the database and media are kept", readPath, "data")
  .option("--no-worker", "leave analyses to `bowling worker` processes")
  .action(({ data, ...options }) => runServer({ ...options, dataDir: data }));
