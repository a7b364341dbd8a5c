/** The phone's side of push. Sending is the server's side. */
export interface DevicePush {
  /** Asks for permission if need be, and gives the device's token, or null if it is refused. */
  register(): Promise<string | null>;
  /** Stops pushes to that token and clears those on show. */
  unregister(): Promise<void>;
  /** Calls back with the path of each tapped push, starting with the one that launched the app, if any. */
  handleTaps(open: (path: string) => void): () => void;
}
