import type { AddressInfo } from "node:net";
import { APP_SSO_REDIRECT_URL } from "@cropmap/contracts/auth";
import cors from "@fastify/cors";
import type { Logger } from "pino";
import { registerApi } from "../src/api.ts";
import { SSO_CALLBACK_PATH } from "../src/auth/single-sign-on.ts";
import { type Config, parseConfig } from "../src/config.ts";
import { closeServerContext, openServerContext, type ServerContext } from "../src/context.ts";
import { createHttpServer, type HttpServer, startListening } from "../src/http/server.ts";
import { startJobHandlers } from "../src/jobs.ts";
import { createDatabaseIfMissing } from "./databases.ts";
import { createDevEnvironment, type DevOptions } from "./environment.ts";
import { imageryPlugin } from "./imagery/imagery-plugin.ts";
import { startMailSink, type MailMessage } from "./mail-sink.ts";
import { startOidcProvider } from "./oidc/oidc-provider.ts";
import { OPEN_METEO_STAND_IN_PATH, openMeteoStandIn } from "./weather/open-meteo-stand-in.ts";

const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/[\w./-]*)?$/;

export interface DevServerOptions extends DevOptions {
  /** 0 selects a free port. */
  port: number;
  /** Whether this process also runs jobs. Defaults to true. */
  hasWorker?: boolean;
  logger?: Logger;
  /** Replaces the object store that the variables select. */
  storage?: Config["storage"];
}

export interface DevServer {
  url: string;
  context: ServerContext;
  httpServer: HttpServer;
  /** Newest first. Also served at `GET /dev/mail`. */
  mailMessages: MailMessage[];
  stop: () => Promise<void>;
}

/** Starts the real API with local stand-ins for the services that it calls. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, hasWorker = true, logger } = options;
  const config = parseConfig(createDevEnvironment(options));
  if (options.storage) config.storage = options.storage;
  await createDatabaseIfMissing(databaseUrl);

  const mailSink = await startMailSink();
  config.mail.smtpUrl = mailSink.smtpUrl;
  const oidcProvider = await startOidcProvider(() => config.publicUrl + SSO_CALLBACK_PATH);
  config.sso = {
    ...oidcProvider.client,
    isAppRedirectUrl: (url) => url === APP_SSO_REDIRECT_URL || LOOPBACK_URL_PATTERN.test(url),
  };

  const context = await openServerContext(config, logger);
  const httpServer = createHttpServer(context);
  await allowPreviewOrigin(httpServer);
  httpServer.get("/dev/mail", async () => mailSink.messages);
  await httpServer.register(openMeteoStandIn);
  await httpServer.register(imageryPlugin);
  await registerApi(httpServer, context);
  await startListening(httpServer, { host: config.host, port });

  // With port 0 the address is known only now.
  const url = `http://127.0.0.1:${(httpServer.server.address() as AddressInfo).port}`;
  if (!options.variables?.PUBLIC_URL) config.publicUrl = url;
  config.openMeteo.baseUrl = url + OPEN_METEO_STAND_IN_PATH;
  config.elevation.tileUrlTemplate = `${url}/dev/terrarium/{z}/{x}/{y}.png`;
  if (hasWorker) await startJobHandlers(context);

  async function stop(): Promise<void> {
    await httpServer.close();
    await Promise.all([closeServerContext(context), mailSink.stop(), oidcProvider.stop()]);
  }
  return { url, context, httpServer, mailMessages: mailSink.messages, stop };
}

/** Only the browser preview needs CORS; a phone sends no origin. */
async function allowPreviewOrigin(server: HttpServer): Promise<void> {
  await server.register(cors, {
    origin: LOOPBACK_URL_PATTERN,
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: "*",
    maxAge: 7200,
  });
}
