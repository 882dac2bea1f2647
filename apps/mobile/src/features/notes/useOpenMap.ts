import { StackActions, useNavigation } from "@react-navigation/native";
import type { StackParams } from "../../app/routes.ts";

/** Opens the Map viewer. One that opened this screen is replaced, so map views never accumulate. */
export function useOpenMap(): (params: StackParams["MapViewer"]) => void {
  const navigation = useNavigation();
  return function openMap(params) {
    const state = navigation.getState();
    const previousRoute = state?.routes.at(-2);
    if (previousRoute?.name !== "MapViewer") return navigation.navigate("MapViewer", params);
    navigation.dispatch({
      ...StackActions.replace("MapViewer", params),
      source: previousRoute.key,
      target: state?.key,
    });
    navigation.goBack();
  };
}
