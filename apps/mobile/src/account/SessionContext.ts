import { createContext, useContext } from "react";
import type { SessionController } from "./session-controller.ts";

export const SessionContext = createContext<SessionController | null>(null);

export function useSession(): SessionController {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useSession requires a SessionContext ancestor");
  return session;
}
