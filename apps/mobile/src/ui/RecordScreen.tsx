import { StackActions, useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { Button } from "./Button.tsx";
import { EmptyState, IconIllustration } from "./EmptyState.tsx";
import { QueryFallback } from "./QueryView.tsx";
import { Screen } from "./Screen.tsx";

interface RecordScreenProps<Data> {
  /** Resolves with null when the record does not exist. */
  query: UseQueryResult<Data | null>;
  recordName: "field" | "mission" | "note";
  children: (data: Data) => ReactElement;
}

/** Shows the loading, error and deleted states of a screen that is about one record. */
export function RecordScreen<Data>({
  query,
  recordName,
  children,
}: RecordScreenProps<Data>): ReactElement {
  const navigation = useNavigation();
  if (query.data) return children(query.data);
  return (
    <Screen hasBackButton>
      {query.data === null ? (
        <EmptyState
          illustration={<IconIllustration icon={SearchX} tone="neutral" />}
          title={`This ${recordName} was deleted`}
          message="It may have been deleted on another device."
        >
          <Button label="Close" onPress={() => navigation.dispatch(StackActions.popToTop())} />
        </EmptyState>
      ) : (
        <QueryFallback
          query={query}
          subject={`this ${recordName}`}
          skeletonHeights={[200, 56, 120]}
        />
      )}
    </Screen>
  );
}
