import detoxInternals from "detox/internals.js";
import { afterAll, beforeAll } from "vitest";

beforeAll(() => detoxInternals.init());
afterAll(() => detoxInternals.cleanup());
