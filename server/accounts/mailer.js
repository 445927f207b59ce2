import { createTransport } from "nodemailer";
import { ApiError } from "../http/errors.js";

// The app gives up on a call after 15 s.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 12_000 };

/** Sends plain-text mail. Only local mode can be without `SMTP_URL`, and there mail is dropped. */
export function openMailer({ SMTP_URL, MAIL_FROM }, log) {
  const transport = createTransport(SMTP_URL ? { url: SMTP_URL, ...TIMEOUTS } : { jsonTransport: true });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: MAIL_FROM, to: { address: to }, subject, text });
      } catch (error) {
        // The mail server's own words can quote the message, so only its codes are logged.
        log.error({ code: error.code, responseCode: error.responseCode }, "mail could not be sent");
        throw new ApiError(503, "mail_failed", "The email could not be sent. Check the address and try again.");
      }
    },
  };
}
