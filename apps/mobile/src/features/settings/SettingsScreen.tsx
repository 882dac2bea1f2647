import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { ListCard } from "../../ui/Card.tsx";
import { ListRow, type ListRowProps } from "../../ui/ListRow.tsx";
import { Screen } from "../../ui/Screen.tsx";
import { SyncProblemCards } from "../sync/SyncProblemCards.tsx";
import { SyncStatusRow } from "../sync/SyncStatusRow.tsx";
import { useIsDroneAirborne } from "../sync/useSyncStatus.ts";
import { DataSourcesSection } from "./DataSourcesSection.tsx";
import { DeleteAccountSheet } from "./DeleteAccountSheet.tsx";
import { MapColorsSection, OverlapSection, UnitsSection } from "./PreferenceSections.tsx";
import { SettingsSection } from "./SettingsSection.tsx";
import { SignOutSheet } from "./SignOutSheet.tsx";
import { StorageSection } from "./StorageSection.tsx";

type SheetName = "signOut" | "deleteAccount";

export function SettingsScreen(): ReactElement {
  const { user } = useAccount();
  return (
    <Screen title="Settings">
      <ListCard>
        <ListRow icon={CircleUserRound} title="Your account" subtitle={user.email} />
        <SyncStatusRow />
      </ListCard>
      <SyncProblemCards />
      <UnitsSection />
      <OverlapSection />
      <MapColorsSection />
      <StorageSection />
      <DataSourcesSection />
      <AccountSection />
    </Screen>
  );
}

function AccountSection(): ReactElement {
  const isDroneAirborne = useIsDroneAirborne();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // Leaving the account would end the app's supervision of the flight.
  function getActionProps(sheetName: SheetName): Partial<ListRowProps> {
    return isDroneAirborne
      ? { subtitle: "Land the drone first." }
      : { onPress: () => setOpenSheet(sheetName) };
  }

  return (
    <SettingsSection title="Account">
      <ListCard>
        <ListRow icon={LogOut} title="Sign out" {...getActionProps("signOut")} />
        <ListRow
          icon={Trash}
          color="danger"
          title="Delete account"
          {...getActionProps("deleteAccount")}
        />
      </ListCard>
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "deleteAccount" && <DeleteAccountSheet onClose={closeSheet} />}
    </SettingsSection>
  );
}
