import concurrently from "concurrently";
import { createDatabaseIfMissing, getDevDatabaseUrl } from "../apps/server/dev/databases.ts";

const apiPort = process.env.PORT || "3000";
const previewPort = process.env.PREVIEW_PORT || "5173";
const metroPort = process.env.METRO_PORT || "8081";
const serverUrl = `http://127.0.0.1:${apiPort}`;

try {
  await createDatabaseIfMissing(getDevDatabaseUrl());
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

console.log(`Preview  http://localhost:${previewPort}`);
console.log(`API      ${serverUrl}`);
console.log(`Metro    http://localhost:${metroPort}\n`);

const { result } = concurrently(
  [
    { name: "api", command: "node apps/server/dev/main.ts", env: { PORT: apiPort } },
    { name: "worker", command: "node apps/server/dev/worker.ts" },
    {
      name: "preview",
      command: `vite apps/mobile/dev/preview --port ${Number(previewPort)} --strictPort --logLevel warn`,
      env: { VITE_SERVER_URL: serverUrl, VITE_MAPBOX_TOKEN: process.env.MAPBOX_ACCESS_TOKEN },
    },
    {
      name: "metro",
      command: `react-native start --port ${Number(metroPort)} --no-interactive`,
      cwd: "apps/mobile",
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);

result.catch(() => {
  process.exitCode = 1;
});
