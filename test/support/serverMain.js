// What `bowling serve` and `bowling worker` run, but with a choice of engine and without the sample.
import { runServer } from "../../cli/runServer.js";

const { engineUrl, ...options } = JSON.parse(process.argv[2]);
await runServer(options, { engineUrl, sample: false });
