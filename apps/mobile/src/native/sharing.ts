import Share from "react-native-share";
import type { Sharing } from "../services/sharing.ts";
import { encodeFileUri, getAbsolutePath } from "./paths.ts";

export const sharing: Sharing = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map((path) => encodeFileUri(getAbsolutePath(path)));
    await Share.open({ urls, type: mimeType, failOnCancel: false });
  },
};
