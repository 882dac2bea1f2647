import { registerApi } from "./api.ts";
import { parseConfig } from "./config.ts";
import { closeServerContext, openServerContext } from "./context.ts";
import { createHttpServer, startListening } from "./http/server.ts";
import { runService } from "./lifecycle.ts";

await runService(async () => {
  const config = parseConfig(process.env);
  const context = await openServerContext(config);
  const server = createHttpServer(context);
  await registerApi(server, context);
  await startListening(server, config);

  return {
    async stop() {
      await server.close();
      await closeServerContext(context);
    },
  };
});
