import type { PlantCount } from "@cropmap/contracts/plant-count";
import type { WeedMap } from "@cropmap/contracts/weeds";
import { invariant } from "es-toolkit";
import { readPlantCountResult, readWeedMapResult } from "../products/crop-results.ts";
import { type ExportSource, requireProductStore } from "./export-source.ts";

export async function readPlantCount(source: ExportSource): Promise<PlantCount> {
  const result = await readPlantCountResult(requireProductStore(source, "plant_count"));
  invariant(result.status === "counted", `Result has status=${result.status}; expected counted`);
  return result;
}

export async function readWeedMap(source: ExportSource): Promise<WeedMap> {
  const result = await readWeedMapResult(requireProductStore(source, "weeds"));
  invariant(result.status === "mapped", `Result has status=${result.status}; expected mapped`);
  return result;
}
