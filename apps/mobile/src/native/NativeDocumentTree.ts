import { type TurboModule, TurboModuleRegistry } from "react-native";

export type TreeFile = { uri: string; name: string; byteCount: number };

/** Reads a directory of Android's Storage Access Framework, which has no file system path. */
export interface Spec extends TurboModule {
  /** The files under `treeUri` at any depth, without names that start with a dot. */
  listFiles(treeUri: string): Promise<TreeFile[]>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("DocumentTree") ?? null;
