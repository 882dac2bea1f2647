import * as DocumentPicker from "@react-native-documents/picker";
import { launchCamera, launchImageLibrary, type OptionsCommon } from "react-native-image-picker";
import { requestNotifications } from "react-native-permissions";
import type { ExternalFile } from "../services/file-system.ts";
import type { Pickers } from "../services/pickers.ts";
import { listFilesRecursively } from "./file-system.ts";
import NativeDocumentTree, { type Spec as DocumentTree } from "./NativeDocumentTree.ts";
import { decodeFileUri, encodeFileUri } from "./paths.ts";

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: "photo",
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  // Makes iOS convert HEIC to JPEG.
  assetRepresentationMode: "compatible",
};

function ignoreCancellation(error: unknown): null {
  const { isErrorWithCode, errorCodes } = DocumentPicker;
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

async function pickFile(): Promise<ExternalFile> {
  const [{ uri, name, size, error }] = await DocumentPicker.pick();
  if (name === null || size === null) throw new Error(`No name or size for uri=${uri}: ${error}`);
  return { uri, name, byteCount: size };
}

async function pickAndroidDirectory(documentTree: DocumentTree): Promise<ExternalFile[]> {
  const { uri } = await DocumentPicker.pickDirectory({ requestLongTermAccess: true });
  // For the upload notification. A prompt at the start of an upload could interrupt a flight.
  await requestNotifications();
  return documentTree.listFiles(uri);
}

/** The picker keeps the directory's security scope open until the process ends. */
async function pickIosDirectory(): Promise<ExternalFile[]> {
  const { uri } = await DocumentPicker.pickDirectory();
  const files = await listFilesRecursively(decodeFileUri(uri));
  return files.map(({ path, name, size }) => ({ uri: encodeFileUri(path), name, byteCount: size }));
}

function pickDirectory(): Promise<ExternalFile[]> {
  return NativeDocumentTree ? pickAndroidDirectory(NativeDocumentTree) : pickIosDirectory();
}

async function pickPhoto(source: "camera" | "library"): Promise<ExternalFile | null> {
  const launchPicker = source === "camera" ? launchCamera : launchImageLibrary;
  const { didCancel, assets, errorCode, errorMessage } = await launchPicker(PHOTO_OPTIONS);
  if (didCancel) return null;
  const { uri, fileName, fileSize } = assets?.[0] ?? {};
  if (!uri || !fileName || !fileSize)
    throw new Error(`No photo from source=${source}: errorCode=${errorCode}, ${errorMessage}`);
  return { uri, name: fileName, byteCount: fileSize };
}

export const pickers: Pickers = {
  pickFile: () => pickFile().catch(ignoreCancellation),
  pickDirectory: () => pickDirectory().catch(ignoreCancellation),
  pickPhoto,
};
