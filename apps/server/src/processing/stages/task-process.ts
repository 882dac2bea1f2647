/** Entry point of a task process. It uses the object store, and never the database. */
import { inspect } from "node:util";
import sharp from "sharp";
import { openObjectStore } from "../../storage/open-object-store.ts";
import type { Task, TaskMessage } from "../task.ts";
import { runTask } from "./run-task.ts";

/** Finer progress would only fill the IPC channel. */
const MIN_PROGRESS_STEP = 0.01;

function sendMessage(message: TaskMessage): void {
  // Sending fails only when the worker has died, and then another worker repeats the task.
  process.send!(message, (error: Error | null) => error && process.exit(1));
}

// No image is decoded twice in a row, so the operation cache of libvips would only hold memory.
sharp.cache(false);

const objectStore = openObjectStore(JSON.parse(process.env.TASK_STORAGE!));

process.on("message", async (task: Task) => {
  let sentFraction = 0;
  function sendProgress(fraction: number): void {
    if (fraction < sentFraction + MIN_PROGRESS_STEP) return;
    sentFraction = fraction;
    sendMessage({ type: "progress", fraction });
  }

  try {
    const startUsage = process.cpuUsage();
    const outcome = await runTask(task, await objectStore, sendProgress);
    const { user, system } = process.cpuUsage(startUsage);
    sendMessage({ type: "result", result: { outcome, cpuMillis: (user + system) / 1000 } });
  } catch (error) {
    sendMessage({ type: "error", description: inspect(error) });
  }
});

// A terminal or service manager signals the whole process group, but the worker lets tasks finish.
process.on("SIGINT", () => {});
process.on("SIGTERM", () => {});
process.on("disconnect", () => process.exit());
