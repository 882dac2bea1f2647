import type { ComponentType, PropsWithChildren } from "react";
import type { ScreenProps, StackParams, TabParams } from "./routes.ts";

/** What a feature adds to the signed-in app. */
export interface Feature {
  tabs?: Partial<Record<keyof TabParams, ComponentType>>;
  screens?: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };
  /** Wraps the navigator, inside the account provider and the navigation container. */
  Provider?: ComponentType<PropsWithChildren>;
}
