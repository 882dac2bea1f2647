import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { z } from "zod";
import { createQueryClient } from "../../src/api/query-client.ts";
import { AppText } from "../../src/ui/AppText.tsx";
import { Banner } from "../../src/ui/Banner.tsx";
import { Card } from "../../src/ui/Card.tsx";
import { formatTime } from "../../src/ui/dates.ts";
import { Column } from "../../src/ui/Stack.tsx";

const POLL_INTERVAL_MILLIS = 1500;
const VISIBLE_MESSAGE_COUNT = 3;

const messagesSchema = z.array(
  z.object({ to: z.string(), subject: z.string(), text: z.string(), receivedAt: z.string() }),
);

/** The newest mail in the development server's SMTP sink. */
export function Mailbox({ serverUrl }: { serverUrl: string }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const { data: messages = [], isError } = useQuery(
    {
      queryKey: ["mail", serverUrl],
      queryFn: async () =>
        messagesSchema.parse(await (await fetch(`${serverUrl}/dev/mail`)).json()),
      refetchInterval: POLL_INTERVAL_MILLIS,
      retry: false,
    },
    queryClient,
  );

  if (isError) return <Banner tone="warning" title={`Can't reach the server at ${serverUrl}.`} />;
  if (messages.length === 0) {
    return (
      <AppText variant="caption" color="textSecondary">
        No mail yet. Sign-up and password reset codes arrive here.
      </AppText>
    );
  }
  return (
    <Column gap={8}>
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, subject, text, receivedAt }, index) => (
        <Card key={receivedAt + to}>
          <Column gap={2}>
            <AppText variant="bodyStrong" selectable>
              {subject}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              To {to} · {formatTime(receivedAt)}
            </AppText>
          </Column>
          {index === 0 && (
            <AppText variant="caption" selectable>
              {text.trim()}
            </AppText>
          )}
        </Card>
      ))}
    </Column>
  );
}
