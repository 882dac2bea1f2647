import { randomUUID } from "node:crypto";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import {
  createField,
  createMission,
  createNote,
  createProduct,
} from "../../../server/test/support/records.ts";
import { AccountProvider } from "../../src/account/AccountProvider.tsx";
import { AppProviders } from "../../src/app/AppProviders.tsx";
import { saveField, saveNote } from "../../src/database/records.ts";
import { getExportDirectory } from "../../src/features/exports/export-files.ts";
import { ExportButton } from "../../src/features/exports/ExportButton.tsx";
import { createTestApp, pressButton } from "../support/test-app.tsx";

const field = createField();
const mission = createMission(field);
const products = [
  createProduct(mission, { type: "orthomosaic", status: "processing" }),
  createProduct(mission, { type: "ndvi", status: "ready", stats: { vegetationIndex: "vari" } }),
  createProduct(mission, {
    type: "plant_count",
    status: "ready",
    stats: { noResultReason: "no_rows" },
  }),
];
const flight = { missionId: mission.id, flownAt: mission.createdAt, products };

function createFakeServer(stateOverrides) {
  const state = {
    id: randomUUID(),
    status: "ready",
    progressPct: 100,
    fileName: "North 40.pdf",
    byteCount: 4,
    ...stateOverrides,
  };
  const server = { pushedTypes: [], exports: [], isExportDeleted: false, fetch };
  async function fetch(url, { method = "GET", body, signal }) {
    signal?.throwIfAborted();
    switch (`${method} ${new URL(url).pathname}`) {
      case "POST /sync/changes": {
        const { changes } = JSON.parse(body);
        server.pushedTypes.push(...changes.map(({ entityType }) => entityType));
        return Response.json({ results: changes.map(() => ({ status: "accepted" })) });
      }
      case "GET /sync/changes":
        return Response.json({ cursor: 0, hasMore: false, records: {}, tombstones: [] });
      case `POST /fields/${field.id}/exports`:
        server.exports.push({ ...JSON.parse(body), hasNote: server.pushedTypes.includes("note") });
        return Response.json(state);
      case `GET /exports/${state.id}`:
        return Response.json(state);
      case `GET /exports/${state.id}/file`:
        return new Response("%PDF");
      case `DELETE /exports/${state.id}`:
        server.isExportDeleted = true;
        return new Response(null, { status: 204 });
      default:
        throw new Error(`Unexpected request: ${method} ${url}`);
    }
  }
  return server;
}

async function openSheet(stateOverrides = {}, { lowZoneCount = 2 } = {}) {
  const server = createFakeServer(stateOverrides);
  const app = await createTestApp({ fetch: server.fetch });
  await saveField(app.database, field);
  await saveNote(app.database, { ...createNote(field), photoUri: null });
  await render(
    <AppProviders services={app.services}>
      <AccountProvider account={app.account}>
        <ExportButton field={field} flight={flight} lowZoneCount={lowZoneCount} />
      </AccountProvider>
    </AppProviders>,
  );
  await pressButton("Export");
  await screen.findByText("Notes");
  return { ...app, server };
}

async function waitForSharedFile({ services: { sharing } }) {
  await waitFor(() => expect(sharing.shareFiles).toHaveBeenCalled());
  const [[path], mimeType] = sharing.shareFiles.mock.lastCall;
  return { path, mimeType };
}

test("offers only content that has a result", async () => {
  await openSheet();

  const expectedNames = [
    /Scouting report/,
    /Greenness \(VARI\)/,
    /Low zones/,
    /^Notes/,
    /Boundary/,
  ];
  const options = screen.getAllByRole("radio");
  expect(options).toHaveLength(expectedNames.length);
  options.forEach((option, index) => expect(option).toHaveTextContent(expectedNames[index]));
});

test("omits low zones if the index has none", async () => {
  await openSheet({}, { lowZoneCount: 0 });

  expect(screen.queryByText("Low zones")).toBeNull();
});

test("shares the last file again without a second export", async () => {
  const app = await openSheet();
  await pressButton("Export PDF");
  await waitForSharedFile(app);
  await pressButton("Export");

  await pressButton(/^Share again/);

  expect(app.services.sharing.shareFiles).toHaveBeenCalledTimes(2);
  expect(app.server.exports).toHaveLength(1);
});

test("asks before closing the sheet stops a running export", async () => {
  await openSheet({ status: "preparing", progressPct: 40 });
  await pressButton("Export PDF");
  await screen.findByText("40%");

  await pressButton("Close");

  expect(screen.getByText("Stop this export?")).toBeOnTheScreen();
});

test("passes the downloaded file to the share sheet", async () => {
  const app = await openSheet();

  await pressButton("Export PDF");

  const { path, mimeType } = await waitForSharedFile(app);
  expect(await app.services.fileSystem.readText(path)).toBe("%PDF");
  expect(mimeType).toBe("application/pdf");
});

test("requests the chosen content and format", async () => {
  const app = await openSheet();

  await fireEvent.press(screen.getByRole("radio", { name: /Low zones/ }));
  await fireEvent.press(screen.getByRole("radio", { name: "GeoJSON" }));
  await pressButton("Export GeoJSON");

  await waitForSharedFile(app);
  expect(app.server.exports).toMatchObject([
    { content: "low_zones", format: "geojson", missionId: mission.id },
  ]);
});

test("sends unsent notes before it requests the export", async () => {
  const app = await openSheet();

  await pressButton("Export PDF");

  await waitForSharedFile(app);
  expect(app.server.exports).toMatchObject([{ hasNote: true }]);
});

test("shows the server's progress", async () => {
  await openSheet({ status: "preparing", progressPct: 40 });

  await pressButton("Export PDF");

  expect(await screen.findByText("40%")).toBeOnTheScreen();
});

test("Cancel deletes the export on the server", async () => {
  const { server } = await openSheet({ status: "preparing", progressPct: 40 });
  await pressButton("Export PDF");
  await screen.findByText("40%");

  await pressButton("Cancel");

  await waitFor(() => expect(server.isExportDeleted).toBe(true));
});

test("explains a failed export", async () => {
  await openSheet({ status: "failed" });

  await pressButton("Export PDF");

  expect(await screen.findByText(/The server couldn't make this file/)).toBeOnTheScreen();
});

test("Try again repeats a failed export", async () => {
  const { server } = await openSheet({ status: "failed" });
  await pressButton("Export PDF");

  await pressButton("Try again");

  await screen.findByText("Couldn't export");
  expect(server.exports).toHaveLength(2);
});

test("says how much space to free before the file is prepared", async () => {
  const { services } = await openSheet({ status: "preparing", byteCount: 3e9 });
  services.fileSystem.getFreeByteCount = async () => 1e9;

  await pressButton("Export PDF");

  expect(await screen.findByText(/Free up 2 GB/)).toBeOnTheScreen();
});

test("asks before a large download on mobile data", async () => {
  const { device } = await openSheet({ byteCount: 80e6 });
  await act(() => device.setConditions({ networkStatus: "cellular" }));

  await pressButton("Export PDF");

  expect(await screen.findByText(/This file is 80 MB/)).toBeOnTheScreen();
});

test("says why it cannot export offline", async () => {
  const { device } = await openSheet();

  await act(() => device.setConditions({ networkStatus: "offline" }));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
});

test("an export removes the previous one's file", async () => {
  const app = await openSheet();
  const previousPath = `${getExportDirectory(app.account)}/previous.tif`;
  await app.services.fileSystem.writeBytes(previousPath, Uint8Array.of(1));

  await pressButton("Export PDF");

  await waitForSharedFile(app);
  expect(await app.services.fileSystem.hasFile(previousPath)).toBe(false);
});

test("a launch removes the last export's file", async () => {
  const { account, services, openScreen } = await createTestApp();
  const path = `${getExportDirectory(account)}/previous.tif`;
  await services.fileSystem.writeBytes(path, Uint8Array.of(1));

  await openScreen("Tabs");

  await waitFor(async () => expect(await services.fileSystem.hasFile(path)).toBe(false));
});
