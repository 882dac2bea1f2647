import type { Field } from "@cropmap/contracts/field";
import type { Mission } from "@cropmap/contracts/mission";
import { expandBounds, getBounds } from "@cropmap/geo";
import { createRejection } from "@cropmap/photo-metadata";
import { and, between, eq } from "drizzle-orm";
import { partition } from "es-toolkit";
import type { Polygon } from "geojson";
import type { Executor } from "../../database/database.ts";
import { fields } from "../../database/schema/fields.ts";
import { missions } from "../../database/schema/missions.ts";
import { photos } from "../../database/schema/photos.ts";
import { groupFlights } from "./group-flights.ts";
import { createFieldMatcher, type FieldMatch } from "./match-fields.ts";
import { matchMission } from "./match-mission.ts";
import { proposeBoundary } from "./propose-boundary.ts";
import {
  getFingerprint,
  type RejectedFile,
  type ScannedPhoto,
  type ScanResult,
} from "./scan-files.ts";
import { isPhotoAvailable } from "./store-photo.ts";

const SNAPSHOT_REJECTION = {
  code: "snapshot",
  reason: "This photo isn't part of a mapping flight.",
} as const;

export type ImportDestination =
  | { type: "mission"; field: Field; mission: Mission }
  | { type: "field"; field: Field }
  | { type: "new_field"; boundary: Polygon };

export interface CardFlight {
  /** Sorted by time. */
  photos: ScannedPhoto[];
  /** The photos that are neither on this device nor on the server. */
  newPhotos: ScannedPhoto[];
  /** The most likely one is first. */
  destinations: ImportDestination[];
}

export interface ImportPlan {
  /** Newest first. */
  flights: CardFlight[];
  rejectedFiles: RejectedFile[];
  existingFieldCount: number;
}

/** The record from which the user opened the import. */
export interface ImportOrigin {
  fieldId?: string;
  missionId?: string;
}

interface KnownPhoto {
  missionId: string;
  isAvailable: boolean;
}

/** Groups a card's photos into flights and finds where each belongs. Writes nothing. */
export async function planImport(
  executor: Executor,
  scan: ScanResult,
  origin: ImportOrigin = {},
): Promise<ImportPlan> {
  const originMission = origin.missionId ? await readMission(executor, origin.missionId) : null;
  const existingFields = await executor.select().from(fields);
  const matchFields = createFieldMatcher(existingFields, originMission?.field.id ?? origin.fieldId);
  const groups = groupFlights(scan.photos, matchFields);

  const candidates: CardFlight[] = [];
  for (const flightPhotos of groups.flights.reverse()) {
    candidates.push(await planFlight(executor, flightPhotos, matchFields(flightPhotos)));
  }
  const [snapshots, flights] = partition(
    candidates,
    (flight) => candidates.length > 1 && isSnapshot(flight),
  );
  if (originMission) offerMission(flights, originMission);

  const rejectedFiles = [
    ...scan.rejectedFiles,
    ...groups.outliers.map(({ file }) => ({ fileName: file.name, ...createRejection("far_away") })),
    ...snapshots.map((flight) => ({ fileName: flight.photos[0].file.name, ...SNAPSHOT_REJECTION })),
  ];
  return { flights, rejectedFiles, existingFieldCount: existingFields.length };
}

function isSnapshot(flight: CardFlight): boolean {
  return flight.photos.length === 1 && flight.destinations[0].type !== "mission";
}

type MissionDestination = Extract<ImportDestination, { type: "mission" }>;

async function readMission(
  executor: Executor,
  missionId: string,
): Promise<MissionDestination | null> {
  const [row] = await executor
    .select({ mission: missions, field: fields })
    .from(missions)
    .innerJoin(fields, eq(fields.id, missions.fieldId))
    .where(eq(missions.id, missionId));
  return row ? { type: "mission", ...row } : null;
}

/** If no flight matched, as with a wrong camera clock, proposes the field's newest flight. */
function offerMission(flights: CardFlight[], destination: MissionDestination): void {
  const isMatched = flights.some(
    ({ destinations: [first] }) =>
      first.type === "mission" && first.mission.id === destination.mission.id,
  );
  if (isMatched) return;
  const newestFlight = flights.find(
    ({ destinations: [first] }) =>
      first.type === "field" && first.field.id === destination.field.id,
  );
  newestFlight?.destinations.unshift(destination);
}

async function readKnownPhotos(
  executor: Executor,
  flightPhotos: ScannedPhoto[],
): Promise<Map<string, KnownPhoto>> {
  const [west, south, east, north] = expandBounds(getBounds(flightPhotos), 1);
  const { missionId, band, captureId, lat, lng, takenAt, byteCount, uploadState, localUri } =
    photos;
  const rows = await executor
    .select({ missionId, band, captureId, lat, lng, takenAt, byteCount, uploadState, localUri })
    .from(photos)
    .where(and(between(lat, south, north), between(lng, west, east)));
  return new Map(
    rows.map((row) => [
      getFingerprint(row),
      { missionId: row.missionId, isAvailable: isPhotoAvailable(row) },
    ]),
  );
}

async function planFlight(
  executor: Executor,
  flightPhotos: ScannedPhoto[],
  fieldMatch: FieldMatch,
): Promise<CardFlight> {
  const knownByFingerprint = await readKnownPhotos(executor, flightPhotos);
  const [knownPhoto] = flightPhotos.flatMap(
    (photo) => knownByFingerprint.get(photo.fingerprint) ?? [],
  );
  // A partly imported flight can only be continued.
  const continued = knownPhoto && (await readMission(executor, knownPhoto.missionId));
  return {
    photos: flightPhotos,
    newPhotos: flightPhotos.filter(
      (photo) => !knownByFingerprint.get(photo.fingerprint)?.isAvailable,
    ),
    destinations: continued
      ? [continued]
      : await listDestinations(executor, flightPhotos, fieldMatch),
  };
}

async function listDestinations(
  executor: Executor,
  flightPhotos: ScannedPhoto[],
  { field, nearbyFields }: FieldMatch,
): Promise<ImportDestination[]> {
  const newField: ImportDestination = {
    type: "new_field",
    boundary: proposeBoundary(flightPhotos),
  };
  const nearby = nearbyFields.map((nearbyField): ImportDestination => ({
    type: "field",
    field: nearbyField,
  }));
  if (!field) return [newField, ...nearby];
  const mission = await matchMission(executor, field.id, flightPhotos);
  return mission
    ? [{ type: "mission", field, mission }, ...nearby, newField]
    : [...nearby, newField];
}
