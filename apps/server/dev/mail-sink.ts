import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

const MAX_MESSAGE_COUNT = 200;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailSink {
  smtpUrl: string;
  /** Newest first. */
  messages: MailMessage[];
  stop: () => Promise<void>;
}

/** An SMTP server that keeps messages in memory and delivers none. */
export async function startMailSink(): Promise<MailSink> {
  const messages: MailMessage[] = [];

  async function storeMessage(stream: NodeJS.ReadableStream, to: string): Promise<void> {
    const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
    messages.unshift({ to, subject, text, receivedAt: new Date().toISOString() });
    messages.splice(MAX_MESSAGE_COUNT);
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData(stream, { envelope }, callback) {
      storeMessage(stream, envelope.rcptTo[0].address).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
