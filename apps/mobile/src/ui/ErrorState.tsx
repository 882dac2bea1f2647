import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Button } from "./Button.tsx";
import { EmptyState, IconIllustration } from "./EmptyState.tsx";

interface ErrorStateProps {
  title: string;
  message: string;
  retryLabel?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  retryLabel = "Try again",
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconIllustration icon={TriangleAlert} tone="danger" />}
      title={title}
      message={message}
    >
      <Button label={retryLabel} icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
