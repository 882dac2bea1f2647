import { type ChildProcess, fork } from "node:child_process";
import { on } from "node:events";
import { enableCompileCache } from "node:module";
import { join } from "node:path";
import type { ProgressListener } from "@cropmap/photogrammetry/alignment";
import type { Config } from "../config.ts";
import type { Task, TaskMessage, TaskResult } from "./task.ts";

const ENTRY_PATH = join(import.meta.dirname, "stages/task-process.ts");
/** An idle process ends after this time, which returns its memory to the system. */
const IDLE_TIMEOUT_MILLIS = 5 * 60_000;

/** After an abort, rejects only once the process has exited and can write nothing more. */
export type RunTaskProcess = (
  task: Task,
  options: { signal: AbortSignal; onProgress?: ProgressListener },
) => Promise<TaskResult>;

export interface TaskProcessPool {
  runTaskProcess: RunTaskProcess;
  killIdleProcesses: () => void;
}

async function sendTask(
  child: ChildProcess,
  task: Task,
  onProgress?: ProgressListener,
): Promise<TaskResult> {
  child.send(task);
  for await (const event of on(child, "message", { close: ["exit"] })) {
    const message: TaskMessage = event[0];
    if (message.type === "result") return message.result;
    if (message.type === "error") throw new Error(message.description);
    onProgress?.(message.fraction);
  }
  throw new Error(`Task process ended with exitCode=${child.exitCode}, signal=${child.signalCode}`);
}

/**
 * Runs each concurrent task in a process of its own, and reuses the processes. Unlike a thread, a
 * process can be killed inside native code, and its crash ends no other task.
 */
export function createTaskProcessPool(storage: Config["storage"]): TaskProcessPool {
  const idleTimers = new Map<ChildProcess, NodeJS.Timeout>();
  const env = {
    ...process.env,
    TASK_STORAGE: JSON.stringify(storage),
    NODE_COMPILE_CACHE: enableCompileCache().directory,
  };

  function removeIdleProcess(child: ChildProcess): void {
    clearTimeout(idleTimers.get(child));
    idleTimers.delete(child);
  }

  function killProcess(child: ChildProcess): void {
    removeIdleProcess(child);
    child.kill("SIGKILL");
  }

  function acquireProcess(): ChildProcess {
    // Taking the most recently used process lets the others time out under a light load.
    const idleChild = [...idleTimers.keys()].at(-1);
    if (idleChild) {
      removeIdleProcess(idleChild);
      return idleChild;
    }
    const child = fork(ENTRY_PATH, { env, execArgv: [] });
    // `sendTask` reports errors. Without a listener, a later one would end the worker.
    child.on("error", () => {});
    return child.once("exit", () => removeIdleProcess(child));
  }

  function releaseProcess(child: ChildProcess): void {
    if (child.killed || !child.connected) return;
    idleTimers.set(child, setTimeout(killProcess, IDLE_TIMEOUT_MILLIS, child));
  }

  return {
    async runTaskProcess(task, { signal, onProgress }) {
      signal.throwIfAborted();
      const child = acquireProcess();
      const abortTask = (): void => killProcess(child);
      signal.addEventListener("abort", abortTask);
      try {
        const result = await sendTask(child, task, onProgress);
        releaseProcess(child);
        return result;
      } catch (error) {
        // A failed task may have left work running, or a kernel's memory inconsistent.
        killProcess(child);
        throw error;
      } finally {
        signal.removeEventListener("abort", abortTask);
      }
    },
    killIdleProcesses: () => [...idleTimers.keys()].forEach(killProcess),
  };
}
