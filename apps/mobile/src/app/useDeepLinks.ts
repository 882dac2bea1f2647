import type { LinkingOptions } from "@react-navigation/native";
import { useServices } from "../services/ServicesContext.ts";
import type { StackParams } from "./routes.ts";

const LINK_CONFIG: LinkingOptions<StackParams>["config"] = {
  // Puts the tabs under a screen that a link opens at launch, so that Back has a destination.
  initialRouteName: "Tabs",
  screens: {
    // UploadService.kt opens this path from its notification.
    Tabs: { screens: { Uploads: "uploads" } },
    FieldDetail: "fields/:fieldId",
  },
};

export function useDeepLinks(): LinkingOptions<StackParams> {
  const prefixes = useServices().deepLinkPrefixes;
  return { enabled: prefixes.length > 0, prefixes, config: LINK_CONFIG };
}
