import { startPreviewServer } from "./preview-server.ts";

/** Builds the preview once for all test files. */
export default async function setUpPreview() {
  const { url, stop } = await startPreviewServer();
  process.env.TEST_PREVIEW_URL = url;
  return stop;
}
