import { Piscina } from "piscina";
import type { Tasks, WorkerData } from "./worker.ts";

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
  });
  return {
    workerCount,
    runTask: (name, ...parameters) => pool.run([name, ...parameters]),
    [Symbol.asyncDispose]: () => pool.destroy(),
  };
}
