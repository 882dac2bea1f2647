import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { IconButton } from "./IconButton.tsx";

export function BackButton({ variant }: { variant: "floating" | "outlined" }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton variant={variant} icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
  );
}
