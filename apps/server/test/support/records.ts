import { randomBytes, randomUUID } from "node:crypto";
import type { Field } from "@cropmap/contracts/field";
import type { FlightSession } from "@cropmap/contracts/flight-session";
import type { Mission } from "@cropmap/contracts/mission";
import type { Photo } from "@cropmap/contracts/photo";
import type { Product } from "@cropmap/contracts/product";
import type { ScoutNote } from "@cropmap/contracts/scout-note";

const TIMESTAMP = "2026-06-04T15:00:00.000Z";
const [WEST, SOUTH, EAST, NORTH] = [-93.62, 41.59, -93.61, 41.6];
const CENTER = { lat: 41.595, lng: -93.615 };

export function createField(overrides: Partial<Field> = {}): Field {
  const ring = [
    [WEST, SOUTH],
    [EAST, SOUTH],
    [EAST, NORTH],
    [WEST, NORTH],
    [WEST, SOUTH],
  ];
  return {
    id: randomUUID(),
    userId: "",
    name: "North 40",
    boundary: { type: "Polygon", coordinates: [ring] },
    areaHa: 92.6,
    crop: "corn",
    rowSpacingCm: null,
    seedingRatePerAcre: null,
    obstacleHeightM: null,
    refreshedAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createMission(field: Field, overrides: Partial<Mission> = {}): Mission {
  return {
    id: randomUUID(),
    fieldId: field.id,
    status: "completed",
    plan: null,
    boundary: field.boundary,
    crop: field.crop,
    rowSpacingCm: field.rowSpacingCm,
    seedingRatePerAcre: field.seedingRatePerAcre,
    flyingDeviceId: null,
    resumeIndex: 0,
    resumePoint: null,
    flownAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createFlightSession(
  mission: Mission,
  overrides: Partial<FlightSession> = {},
): FlightSession {
  return {
    id: randomUUID(),
    missionId: mission.id,
    batteryIndex: 0,
    startedAt: TIMESTAMP,
    endedAt: null,
    photosTaken: 0,
    endReason: null,
    ...overrides,
  };
}

export function createPhoto(mission: Mission, overrides: Partial<Photo> = {}): Photo {
  return {
    id: randomUUID(),
    missionId: mission.id,
    sessionId: null,
    fileName: "DJI_0001.JPG",
    band: "rgb",
    captureId: null,
    ...CENTER,
    altM: 100,
    takenAt: TIMESTAMP,
    byteCount: 1000,
    sha256: randomBytes(32).toString("hex"),
    uploadState: "pending",
    remoteKey: null,
    ...overrides,
  };
}

export function createProduct(mission: Mission, overrides: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    missionId: mission.id,
    fieldId: mission.fieldId,
    type: "orthomosaic",
    status: "queued",
    progress: null,
    failureReason: null,
    tileUrlTemplate: null,
    bounds: [WEST, SOUTH, EAST, NORTH],
    stats: {},
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createNote(field: Field, overrides: Partial<ScoutNote> = {}): ScoutNote {
  return {
    id: randomUUID(),
    fieldId: field.id,
    productId: null,
    ...CENTER,
    text: "Waterhemp patch",
    photoId: null,
    isConflictCopy: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
