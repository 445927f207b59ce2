import { Command, InvalidArgumentError } from "commander";
import { runServer } from "./runServer.js";

function portNumber(text) {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError("A port is a number from 0 to 65535.");
}

export const serveCommand = new Command("serve")
  .description("serve the API and the web app, and run analyses")
  .option("--local", "for trying it on this machine: the code 000000 signs in, and purchases are free")
  .option("--host <address>", "the address to listen on", "127.0.0.1")
  .option("--port <number>", "the port to listen on", portNumber, 3000)
  .option("--data <folder>", "where the database and media are kept", "data")
  .option("--no-worker", "leave analyses to `bowling worker` processes")
  .action(({ data, ...options }) => runServer({ ...options, dataDir: data }));
