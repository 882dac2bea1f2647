import type { DjiDownloadProgress, Spec } from "../../src/native/NativeDjiSdk.ts";
import {
  type CardFile,
  listCaptureFiles,
  type PhotoSource,
  isCameraReady,
  triggerCamera,
} from "./camera.ts";
import { createEventChannel } from "./event-channel.ts";
import { createJpegHeader } from "./jpeg-header.ts";
import { sendCommand } from "./radio-link.ts";
import { type CameraState, createSdkError, type World } from "./world.ts";

export type WriteFile = (absolutePath: string, bytes: Uint8Array) => Promise<void>;

type CameraCommands = Pick<
  Spec,
  | "setCameraValue"
  | "setCameraZoomRatio"
  | "setCaptureStreamSources"
  | "setGimbalVerticalShotEnabled"
  | "rotateGimbal"
  | "getGimbalPitch"
  | "shootPhoto"
>;
type MediaCommands = Pick<
  Spec,
  | "enableMediaMode"
  | "disableMediaMode"
  | "listMediaFiles"
  | "downloadMediaFile"
  | "cancelMediaDownload"
  | "onDownloadProgress"
>;

export function createCameraCommands(world: World): CameraCommands {
  const { drone, conditions } = world;

  /** `changes` is empty for a setting that has no effect on simulated photos. */
  function configureCamera(changes: Partial<CameraState>): Promise<void> {
    return sendCommand(world, () => {
      if (conditions.isCameraFailing || drone.camera.isInMediaMode)
        throw createSdkError("EXECUTION_FAILED");
      Object.assign(drone.camera, changes);
    });
  }

  return {
    setCameraValue: (keyName, _lensType, valueName) =>
      configureCamera(
        keyName === "KeyPhotoSize" ? { isFullResolution: valueName === "SIZE_LARGE" } : {},
      ),
    setCameraZoomRatio: () => configureCamera({}),
    setCaptureStreamSources: (sources) =>
      configureCamera({ storesBands: sources.includes("MS_NIR_CAMERA") }),
    setGimbalVerticalShotEnabled: () => configureCamera({}),
    rotateGimbal: (gimbalPitchDeg) => configureCamera({ gimbalPitchDeg }),
    getGimbalPitch: () => sendCommand(world, () => drone.camera.gimbalPitchDeg),
    shootPhoto: () =>
      sendCommand(world, () => {
        if (!isCameraReady(world)) throw createSdkError("CAMERA_BUSY");
        triggerCamera(world);
      }),
  };
}

export function createMediaCommands(
  world: World,
  photoSource: PhotoSource,
  writeFile: WriteFile,
): MediaCommands {
  const { drone } = world;
  const progressChannel = createEventChannel<DjiDownloadProgress>();
  let isDownloadCanceled = false;

  function listCardFiles(): CardFile[] {
    if (!drone.camera.isInMediaMode) throw createSdkError("COMMAND_NOT_SUPPORT_NOW");
    return drone.captures.flatMap(listCaptureFiles);
  }

  async function readPaddedFile(file: CardFile): Promise<Uint8Array> {
    const content = await photoSource.readFile(file);
    const bytes = new Uint8Array(Math.max(content.length, photoSource.getByteCount(file)));
    bytes.set(content);
    return bytes;
  }

  function setMediaMode(isInMediaMode: boolean): Promise<void> {
    return sendCommand(world, () => {
      drone.camera.isInMediaMode = isInMediaMode;
    });
  }

  return {
    enableMediaMode: () => setMediaMode(true),
    disableMediaMode: () => setMediaMode(false),
    listMediaFiles: () =>
      sendCommand(world, () =>
        listCardFiles().map((file) => ({
          fileIndex: file.fileIndex,
          fileName: file.fileName,
          fileSize: photoSource.getByteCount(file),
        })),
      ),
    downloadMediaFile: (_fileIndex, fileName, absolutePath, maxByteCount) =>
      sendCommand(world, async () => {
        const file = listCardFiles().find((candidate) => candidate.fileName === fileName);
        // The SDK cannot download the Mavic 3M's green and red-edge bands.
        if (!file || file.band === "green" || file.band === "red_edge")
          throw createSdkError("EXECUTION_FAILED");
        isDownloadCanceled = false;
        const isPartial = maxByteCount < photoSource.getByteCount(file);
        const bytes = isPartial ? createJpegHeader(file.capture) : await readPaddedFile(file);
        if (isDownloadCanceled) throw createSdkError("CANCELED");
        await writeFile(absolutePath, bytes);
        progressChannel.emit({ fileName, receivedByteCount: bytes.length });
      }),
    cancelMediaDownload() {
      isDownloadCanceled = true;
    },
    onDownloadProgress: progressChannel.subscribe,
  };
}
