import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. `messages` fills with `{ to, subject, text, raw }`. It refuses "bounce" addresses. */
export async function startMailCatcher() {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, done) => done(address.startsWith("bounce") ? new Error("No such user") : null),
    async onData(stream, { envelope }, done) {
      const raw = await buffer(stream);
      const { subject, text } = await simpleParser(raw);
      messages.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text, raw: raw.toString() });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    codeFor: (email) => /\d{6}/.exec(messages.findLast(({ to }) => to === email).text)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
