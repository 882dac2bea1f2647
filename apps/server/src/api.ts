import { registerAccountRoutes } from "./auth/account-routes.ts";
import { requireAuthentication } from "./auth/authentication.ts";
import { registerPasswordRoutes } from "./auth/password-routes.ts";
import { registerSsoRoutes } from "./auth/sso-routes.ts";
import type { ServerContext } from "./context.ts";
import { registerElevationRoutes } from "./elevation/elevation-routes.ts";
import { registerExportRoutes } from "./exports/export-routes.ts";
import { registerHealthRoute } from "./http/health-route.ts";
import { registerOpenApi } from "./http/open-api.ts";
import type { HttpServer } from "./http/server.ts";
import { registerProcessRoute } from "./processing/process-route.ts";
import { registerProductRoutes } from "./products/product-routes.ts";
import { registerSyncRoutes } from "./sync/sync-routes.ts";
import { registerUploadRoutes } from "./uploads/upload-routes.ts";
import { registerWeatherRoutes } from "./weather/weather-routes.ts";

/** Every route registered here requires a bearer token unless it sets `config.isPublic`. */
export async function registerApi(rootServer: HttpServer, context: ServerContext): Promise<void> {
  await rootServer.register(async (server: HttpServer) => {
    requireAuthentication(server, context);
    await registerOpenApi(server);
    registerHealthRoute(server, context);
    registerPasswordRoutes(server, context);
    registerSsoRoutes(server, context);
    registerAccountRoutes(server, context);
    registerSyncRoutes(server, context);
    registerUploadRoutes(server, context);
    registerProcessRoute(server, context);
    registerProductRoutes(server, context);
    registerExportRoutes(server, context);
    registerWeatherRoutes(server, context);
    registerElevationRoutes(server, context);
  });
}
