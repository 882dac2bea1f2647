import type { ExternalFile } from "../../../src/services/file-system.ts";
import type { Pickers } from "../../../src/services/pickers.ts";

const MAX_PHOTO_SIZE_PX = 2048;

const pickedFilesByUri = new Map<string, File>();

export function getPickedFile({ uri }: ExternalFile): File {
  const file = pickedFilesByUri.get(uri);
  if (!file) throw new Error(`No picked file has uri=${uri}; picked files expire on reload`);
  return file;
}

function registerFile(file: File): ExternalFile {
  const uri = URL.createObjectURL(file);
  pickedFilesByUri.set(uri, file);
  return { uri, name: file.name, byteCount: file.size };
}

function openFileDialog(attributes: {
  accept?: string;
  webkitdirectory?: boolean;
}): Promise<File[] | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" }, attributes);
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<File> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIZE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new File([await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 })], "photo.jpg");
}

export const previewPickers: Pickers = {
  async pickFile() {
    const files = await openFileDialog({});
    return files && registerFile(files[0]);
  },
  async pickDirectory() {
    const files = await openFileDialog({ webkitdirectory: true });
    return files && files.map(registerFile);
  },
  async pickPhoto() {
    const files = await openFileDialog({ accept: "image/*" });
    return files && registerFile(await convertToJpeg(files[0]));
  },
};
