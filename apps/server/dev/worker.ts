import { parseConfig } from "../src/config.ts";
import { closeServerContext, openServerContext } from "../src/context.ts";
import { startJobHandlers } from "../src/jobs.ts";
import { runService } from "../src/lifecycle.ts";
import { createDatabaseIfMissing } from "./databases.ts";
import { createDevEnvironment, readDevOptions } from "./environment.ts";

await runService(async () => {
  const config = parseConfig(createDevEnvironment(readDevOptions()));
  await createDatabaseIfMissing(config.databaseUrl);
  const context = await openServerContext(config);
  await startJobHandlers(context);
  return { stop: () => closeServerContext(context) };
});
