import { enableCompileCache } from "node:module";
import { Piscina } from "piscina";
import type { Tasks, WorkerData } from "./worker.ts";

/** Frequent minor collections free decoded photos, which live outside the heap, promptly. */
const YOUNG_GENERATION_MB = 6;

export interface TaskPool extends AsyncDisposable {
  workerCount: number;
  runTask: <Name extends keyof Tasks>(
    name: Name,
    ...parameters: Parameters<Tasks[Name]>
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
}

export function createTaskPool(workerCount: number, workerData: WorkerData): TaskPool {
  const pool = new Piscina({
    filename: import.meta.resolve("./worker.ts"),
    minThreads: workerCount,
    maxThreads: workerCount,
    workerData,
    // Otherwise every worker strips the types of, and compiles, every module again.
    env: { ...process.env, NODE_COMPILE_CACHE: enableCompileCache().directory },
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
  return {
    workerCount,
    runTask: (name, ...parameters) => pool.run([name, ...parameters]),
    [Symbol.asyncDispose]: () => pool.destroy(),
  };
}
