export interface SmsDraft {
  /** Dialable digits. When empty, the user picks the recipients in the messaging app. */
  recipients: string[];
  body: string;
}

/** Android never reports whether a message was sent, so `opened` claims only the composer. */
type SmsComposeResult = 'opened' | 'unavailable';

export interface SmsGateway {
  /** Opens the system composer with `draft` filled in. The user sends the message. */
  composeMessage(draft: SmsDraft): Promise<SmsComposeResult>;
}
