export interface StageTimer {
  /** Adds the CPU time of all threads since the previous call, or the process's start, to `stage`. */
  endStage: (stage: string) => void;
  cpuSecondsByStage: Record<string, number>;
}

export function createStageTimer(): StageTimer {
  const cpuSecondsByStage: Record<string, number> = {};
  let previousSeconds = 0;
  function endStage(stage: string): void {
    const { user, system } = process.cpuUsage();
    const seconds = (user + system) / 1e6;
    const stageSeconds = (cpuSecondsByStage[stage] ?? 0) + seconds - previousSeconds;
    cpuSecondsByStage[stage] = Number(stageSeconds.toFixed(3));
    previousSeconds = seconds;
  }
  return { endStage, cpuSecondsByStage };
}
