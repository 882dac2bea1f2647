import { createRequire } from "node:module";
import { expect, test } from "vitest";

const { resolver } = createRequire(import.meta.url)("../../apps/mobile/metro.config.js");

function isBlocked(path: string) {
  return resolver.blockList.some((pattern: RegExp) => pattern.test(path));
}

test.each(["/project/apps/mobile/node_modules/.vite/deps_temp_88f7a6c0", "/project/.data/objects"])(
  "Metro does not watch %s",
  (path) => {
    expect(isBlocked(path)).toBe(true);
  },
);

test("Metro reads a project that is inside a hidden directory", () => {
  expect(isBlocked("/.cache/project/apps/mobile/index.js")).toBe(false);
});
