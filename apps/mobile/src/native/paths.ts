import { DocumentDirectoryPath } from "@dr.pogodin/react-native-fs";

const FILE_SCHEME = "file://";

/** Android's res/xml/shared_file_paths.xml names the same directory. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;

export function getAbsolutePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

export function encodeFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split("/").map(encodeURIComponent).join("/");
}

/** react-native-fs opens a content URI as it is, but does not percent-decode a file URI. */
export function decodeFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
