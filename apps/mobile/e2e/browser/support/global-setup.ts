import { startPreviewServer } from "./preview-server.ts";

/** Builds the preview once for all test files. */
export default async function setUpPreview() {
  // Vitest's NODE_ENV would select React's slower development build.
  process.env.NODE_ENV = "production";
  const { url, stop } = await startPreviewServer();
  process.env.NODE_ENV = "test";
  process.env.TEST_PREVIEW_URL = url;
  return stop;
}
