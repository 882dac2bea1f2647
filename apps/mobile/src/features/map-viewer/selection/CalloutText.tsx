import type { ReactElement } from "react";
import { AppText, type AppTextProps } from "../../../ui/AppText.tsx";

/** Scales less than other text, so that a callout fits into the visible map. */
export function CalloutText(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={1.3} {...props} />;
}
