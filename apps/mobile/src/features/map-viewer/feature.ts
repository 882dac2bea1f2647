import type { Feature } from "../../app/feature.ts";

export const scoutingFeature: Feature = {};
