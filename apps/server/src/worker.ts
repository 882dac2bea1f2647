import { parseConfig } from "./config.ts";
import { closeServerContext, openServerContext } from "./context.ts";
import { startJobHandlers } from "./jobs.ts";
import { runService } from "./lifecycle.ts";

await runService(async () => {
  const context = await openServerContext(parseConfig(process.env));
  await startJobHandlers(context);
  context.logger.info("Worker started");
  return { stop: () => closeServerContext(context) };
});
