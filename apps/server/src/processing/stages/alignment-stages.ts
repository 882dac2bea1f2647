import type { Band } from "@cropmap/contracts/photo";
import type { ProductType } from "@cropmap/contracts/product";
import type { FlightDescription } from "@cropmap/contracts/product-availability";
import type { PhotoSource } from "@cropmap/crop-analysis/map-stages";
import { alignBlock, type Alignment, mergeBlocks } from "@cropmap/photogrammetry/alignment";
import { intersection } from "es-toolkit/array";
import { NO_USABLE_PHOTOS_REASON } from "../failure-reasons.ts";
import type { StepOutcome } from "../task.ts";
import type { StageContext } from "./stage-context.ts";

const MAP_PRODUCT_TYPES: ProductType[] = ["orthomosaic", "ndvi"];
const CROP_PRODUCT_TYPES: ProductType[] = ["plant_count", "weeds"];
const SOURCE_BANDS: Record<PhotoSource, Band[]> = { rgb: ["rgb"], multispectral: ["red", "nir"] };

export async function matchBlock(context: StageContext): Promise<StepOutcome> {
  const { taskIndex: blockIndex, store, onProgress } = context;
  await alignBlock({ blockIndex, store, onProgress });
  return { nextSteps: [context.createStep("adjustment")] };
}

function describeFlight(context: StageContext, { quality }: Alignment): FlightDescription {
  return {
    pattern: context.pattern,
    gsdCm: quality.gsdCm,
    bands: context.photoSets.flatMap(({ source }) => SOURCE_BANDS[source]),
    crop: context.planting.crop,
  };
}

export async function adjustFlight(context: StageContext): Promise<StepOutcome> {
  const { store, photoSet, productTypes, createStep, onProgress } = context;
  const alignment = await mergeBlocks({ store, onProgress });
  const { rejectedPhotos, quality } = alignment;
  if (quality.verdict === "failed") {
    const reason = quality.reason ?? NO_USABLE_PHOTOS_REASON;
    return { rejectedPhotos, failure: { productTypes, reason } };
  }

  const mapTypes = intersection(productTypes, MAP_PRODUCT_TYPES);
  // Not limited to `productTypes`, because `measuredFlight` may add these products to the run.
  const cropTypes = photoSet.source === "rgb" ? CROP_PRODUCT_TYPES : [];
  return {
    rejectedPhotos,
    // Exactly one camera has the orthomosaic: the RGB camera, if there is one.
    measuredFlight: photoSet.hasOrthomosaic ? describeFlight(context, alignment) : undefined,
    nextSteps: [
      createStep("map-planning", { productTypes: mapTypes }),
      createStep("crop-planning", { productTypes: cropTypes }),
    ],
  };
}
