import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { PORTS } from './environment';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo: string | undefined;
  messageId: string | undefined;
}

/** Returns the error with which to refuse `address`, if its local part asks for one. */
function getRefusal(address: string, refusedAddresses: Set<string>): Error | undefined {
  const isAcceptedOnRetry = address.startsWith('refused-once') && refusedAddresses.has(address);
  if (!address.startsWith('refused') || isAcceptedOnRetry) return undefined;
  refusedAddresses.add(address);
  return Object.assign(new Error('Mailbox unavailable'), { responseCode: 550 });
}

/**
 * Starts an SMTP server that keeps what it receives, and an HTTP server that lists it by `?to=`.
 * It refuses addresses that start with "refused"; with "refused-once", only the first time.
 */
export function startMailServer(): void {
  const emails: ReceivedEmail[] = [];
  const refusedAddresses = new Set<string>();

  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(getRefusal(address, refusedAddresses)),
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html, replyTo, messageId }) => {
        for (const { address: to } of session.envelope.rcptTo) {
          emails.push({ to, subject, text, html: html || '', replyTo: replyTo?.text, messageId });
        }
        callback();
      }, callback);
    },
  }).listen(PORTS.smtp, '127.0.0.1');

  createServer((request, response) => {
    const recipient = new URL(request.url ?? '', 'http://inbox').searchParams.get('to');
    response.end(JSON.stringify(emails.filter(({ to }) => to === recipient)));
  }).listen(PORTS.inbox, '127.0.0.1');
}
