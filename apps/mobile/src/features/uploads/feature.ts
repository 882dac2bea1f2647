import type { Feature } from "../../app/feature.ts";
import { ImportPhotosScreen } from "../photos/screen/ImportPhotosScreen.tsx";
import { UploadsScreen } from "./screen/UploadsScreen.tsx";
import { UploadsProvider } from "./UploadsProvider.tsx";

export const uploadsFeature: Feature = {
  tabs: { Uploads: UploadsScreen },
  screens: { ImportPhotos: ImportPhotosScreen },
  Provider: UploadsProvider,
};
