import { mkdir, readFile, stat, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { MAX_FIELD_NAME_LENGTH } from "@cropmap/contracts/field";
import { formatCoordinates } from "@cropmap/contracts/formatting";
import type { MissionPlan, MissionSettings } from "@cropmap/contracts/mission-plan";
import {
  createDefaultSettings,
  createKmz,
  DRONE_MODELS,
  formatKmzFileName,
  generateExportRoutes,
  getDroneModel,
  planMission,
} from "@cropmap/flight-planning";
import { type LatLng, parseCoordinates, toLatLng } from "@cropmap/geo";
import {
  assertBoundaryFileSize,
  importBoundaries,
  type ImportedField,
} from "@cropmap/geo/boundary-import";
import { InvalidArgumentError, Option, program } from "commander";

interface Options extends Partial<MissionSettings> {
  boundaryFile: string;
  droneModel: string;
  outputDirectory: string;
  homePoint?: LatLng;
}

const LEVEL_GROUND = { obstacleHeightM: null, elevationGrid: null };

function parseNumber(text: string): number {
  const value = Number(text);
  if (text.trim() === "" || !Number.isFinite(value))
    throw new InvalidArgumentError("Expected a number.");
  return value;
}

function parseHomePoint(text: string): LatLng {
  const homePoint = parseCoordinates(text);
  if (!homePoint) throw new InvalidArgumentError("Expected LAT,LNG in degrees.");
  return homePoint;
}

function planField(
  { boundary }: ImportedField,
  settings: MissionSettings,
  homePoint = toLatLng(boundary.coordinates[0][0]),
): MissionPlan {
  return planMission({ boundary, settings, homePoint, ...LEVEL_GROUND }).plan;
}

async function writeKmzFiles(
  fieldName: string,
  plan: MissionPlan,
  outputDirectory: string,
): Promise<void> {
  if (!getDroneModel(plan.droneModelId).wpml) {
    console.log(`No KMZ written: ${plan.droneModelId} cannot execute one`);
    return;
  }
  const routes = generateExportRoutes({ plan, homePoint: plan.homePoint, ...LEVEL_GROUND });
  let fileIndex = 0;
  for (const route of routes) {
    const fileName = formatKmzFileName(fieldName, fileIndex++);
    await writeFile(join(outputDirectory, fileName), createKmz({ plan, route }));
    console.log(`${fileName}: take off at ${formatCoordinates(route.homePoint)}`);
  }
}

async function planMissions(options: Options): Promise<void> {
  const { boundaryFile, droneModel, outputDirectory, homePoint, ...overrides } = options;
  const settings = { ...createDefaultSettings(getDroneModel(droneModel)), ...overrides };
  const name = basename(boundaryFile);
  assertBoundaryFileSize(name, (await stat(boundaryFile)).size);
  const { fields, rejectedFields } = await importBoundaries(
    { name, bytes: await readFile(boundaryFile) },
    { maxNameLength: MAX_FIELD_NAME_LENGTH },
  );
  if (fields.length === 0) {
    throw new Error(
      `${name} has no usable field. ${rejectedFields[0].name}: ${rejectedFields[0].reason}`,
    );
  }

  const plans = fields.map((field) => ({
    fieldName: field.name,
    areaHa: field.areaHa,
    boundary: field.boundary,
    ...planField(field, settings, homePoint),
  }));
  const report = {
    plans,
    rejectedFields: rejectedFields.map((field) => ({
      fieldName: field.name,
      reason: field.reason,
    })),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, "plans.json"), JSON.stringify(report));
  console.log(`plans.json: ${plans.length} planned, ${rejectedFields.length} rejected`);
  if (plans.length === 1) await writeKmzFiles(plans[0].fieldName, plans[0], outputDirectory);
}

await program
  .name("plan:mission")
  .description("Plans a mapping mission over level ground for each field of a boundary file.")
  .requiredOption("--boundary-file <path>", "zipped shapefile, KML, KMZ or GeoJSON")
  .addOption(
    new Option("--drone-model <id>")
      .choices(DRONE_MODELS.map((model) => model.id))
      .makeOptionMandatory(),
  )
  .requiredOption("--altitude-m <number>", "20 to 120", parseNumber)
  .requiredOption("--output-directory <path>", "receives plans.json and the KMZ files")
  .option("--front-overlap-pct <integer>", "60 to 90", parseNumber)
  .option("--side-overlap-pct <integer>", "60 to 90", parseNumber)
  .option("--heading-deg <integer>", "0 to 359; defaults to the shortest flight", parseNumber)
  .option("--speed-ms <number>", "2 to 15; lowered to what the camera allows", parseNumber)
  .option("--home-point <lat,lng>", "defaults to the first vertex of each field", parseHomePoint)
  .action(planMissions)
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
