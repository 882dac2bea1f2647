const SHUTDOWN_TIMEOUT_MILLIS = 45_000;

/** A failure that the operator can correct, and whose message is enough to do so. */
export class StartupError extends Error {}

export interface Service {
  stop: () => Promise<void>;
}

/** Runs an entry point's service until SIGINT or SIGTERM, then stops it and exits. */
export async function runService(startService: () => Promise<Service>): Promise<void> {
  const startup = startService().catch(exitOnStartupError);

  let isStopping = false;
  async function stopService(): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MILLIS);
    const service = await startup;
    await service.stop();
    process.exit(0);
  }
  process.on("SIGINT", stopService);
  process.on("SIGTERM", stopService);
  await startup;
}

function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
