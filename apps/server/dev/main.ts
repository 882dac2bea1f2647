import { runService } from "../src/lifecycle.ts";
import { startDevServer } from "./dev-server.ts";
import { readDevOptions } from "./environment.ts";

const DEFAULT_PORT = 3000;

await runService(() =>
  startDevServer({
    ...readDevOptions(),
    port: Number(process.env.PORT || DEFAULT_PORT),
    hasWorker: false,
  }),
);
