import { LRUCache } from "lru-cache";
import { Piscina, type TaskQueue } from "piscina";
import type { ImageryTask } from "./imagery-worker.ts";

/** Worker threads behind a cache. Concurrent requests for one image share one render. */
export interface RenderPool {
  renderImage: (task: ImageryTask) => Promise<Buffer>;
  close: () => Promise<void>;
}

const MAX_CACHE_BYTES = 128 * 1024 * 1024;
/** An idle worker exits, which frees its texture cache. */
const IDLE_TIMEOUT_MILLIS = 300_000;

export function createLifoQueue(): TaskQueue {
  let tasks: Parameters<TaskQueue["push"]>[0][] = [];
  return {
    get size() {
      return tasks.length;
    },
    push: (task) => tasks.push(task),
    shift: () => tasks.pop() ?? null,
    remove(task) {
      tasks = tasks.filter((queuedTask) => queuedTask !== task);
    },
  };
}

/** `taskQueue` defaults to first in, first out. */
export function createRenderPool(options: {
  maxThreads: number;
  taskQueue?: TaskQueue;
}): RenderPool {
  const workers = new Piscina<ImageryTask, Uint8Array>({
    filename: new URL("imagery-worker.ts", import.meta.url).href,
    minThreads: 0,
    ...options,
    idleTimeout: IDLE_TIMEOUT_MILLIS,
  });
  const images = new LRUCache<string, Buffer, { task: ImageryTask }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image) => image.length,
    // A request still gets its image if the entry is evicted during the render.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleImage, { context }) =>
      Buffer.from(await workers.run(context.task)),
  });
  return {
    renderImage: (task) => images.forceFetch(JSON.stringify(task), { context: { task } }),
    close: () => workers.destroy(),
  };
}
