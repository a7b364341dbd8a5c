interface Outgoing {
  /** A send that is repeated with the same key must be delivered once. */
  key: string;
  to: string;
  body: string;
}

export interface Mail {
  send(mail: Outgoing & { subject: string }): Promise<void>;
}

export interface Sms {
  /** `to` is in E.164 form. */
  send(text: Outgoing): Promise<void>;
}

export interface Push {
  /** `to` is a device token, and `path` goes back to the app when the push is tapped. */
  send(push: Outgoing & { title: string; path: string }): Promise<void>;
}
