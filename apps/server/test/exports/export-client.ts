import { unzipSync } from "fflate";
import { read as readShapefile } from "shapefile";
import { extractText } from "unpdf";
import { vi } from "vitest";

export function createExportRequest(overrides = {}) {
  return {
    content: "report",
    format: "pdf",
    missionId: null,
    units: "imperial",
    ramp: "red-yellow-green",
    timeZone: "America/Chicago",
    ...overrides,
  };
}

export function startExport(client, field, overrides) {
  return client.request("POST", `/fields/${field.id}/exports`, createExportRequest(overrides));
}

export function waitForExport(client, exportId) {
  async function readFinalState() {
    const state = (await client.request("GET", `/exports/${exportId}`)).json();
    return state.status !== "preparing" && state;
  }
  return vi.waitUntil(readFinalState, { timeout: 120_000, interval: 50 });
}

/** Resolves with the response that holds the file. */
export async function downloadExport(client, field, overrides) {
  const { id } = (await startExport(client, field, overrides)).json();
  await waitForExport(client, id);
  return client.request("GET", `/exports/${id}/file`);
}

export function unzipByExtension(archive) {
  const entries = Object.entries(unzipSync(archive));
  return Object.fromEntries(entries.map(([name, bytes]) => [name.split(".").at(-1), bytes]));
}

export async function readShapefileArchive(archive) {
  const { shp, dbf, cpg } = unzipByExtension(archive);
  return (await readShapefile(shp, dbf, { encoding: new TextDecoder().decode(cpg) })).features;
}

export async function downloadFeatures(client, field, overrides) {
  const response = await downloadExport(client, field, overrides);
  return overrides.format === "geojson"
    ? response.json().features
    : readShapefileArchive(response.rawPayload);
}

/** The text of each page, on one line. */
export async function downloadReportPages(client, field, overrides) {
  const { rawPayload } = await downloadExport(client, field, overrides);
  const { text } = await extractText(new Uint8Array(rawPayload));
  return text.map((page) => page.replace(/\s+/g, " "));
}
