import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useState,
} from "react";
import { Keyboard } from "react-native";
import { AppText } from "./AppText.tsx";
import { Button } from "./Button.tsx";
import { ModalSheet } from "./ModalSheet.tsx";

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error("useConfirmation requires a ConfirmationProvider ancestor");
  return requestConfirmation;
}

/** Shows concurrent requests one at a time, in order. */
export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const current = queue.at(0);

  const requestConfirmation = useCallback<RequestConfirmation>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQueue((pending) => [...pending, { ...request, resolve }]));
  }, []);

  function resolveCurrent(isConfirmed: boolean): void {
    setQueue((pending) => pending.filter((confirmation) => confirmation !== current));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {current && (
        <ModalSheet
          title={current.title}
          onClose={() => resolveCurrent(false)}
          footer={
            <>
              <Button
                variant={current.isDestructive ? "danger" : "primary"}
                label={current.confirmLabel}
                onPress={() => resolveCurrent(true)}
              />
              <Button
                variant="secondary"
                label={current.cancelLabel ?? "Cancel"}
                onPress={() => resolveCurrent(false)}
              />
            </>
          }
        >
          <AppText color="textSecondary">{current.message}</AppText>
        </ModalSheet>
      )}
    </ConfirmationContext>
  );
}
