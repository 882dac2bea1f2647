import { createTransport } from "nodemailer";
import type { Config } from "../config.ts";
import { UpstreamError } from "../http/errors.ts";

const SMTP_TIMEOUT_MILLIS = 15_000;

export interface MailContent {
  subject: string;
  text: string;
}

export type SendMail = (recipient: string, content: MailContent) => Promise<void>;

export function createMailer({ smtpUrl, from }: Config["mail"]): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MILLIS,
    greetingTimeout: SMTP_TIMEOUT_MILLIS,
    socketTimeout: SMTP_TIMEOUT_MILLIS,
  });

  return async (recipient, content) => {
    await transport.sendMail({ from, to: recipient, ...content }).catch((cause) => {
      throw new UpstreamError("The SMTP server did not accept the message", {
        cause,
        userMessage:
          "We couldn't send the e-mail. Check the address, or try again in a few minutes.",
      });
    });
  };
}
