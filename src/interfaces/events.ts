export type Unsubscribe = () => void;

/** A request from outside the app's own screens. */
export type EntryEvent =
  /** A deep link, quick action, assistant intent or tapped notification. */
  | {type: 'url'; url: string}
  /** A PDF shared by another app. */
  | {type: 'pdf'; uri: string};

export interface SystemEvents {
  /** Emits each event once, starting with the one that launched the app. */
  onEntry(listener: (event: EntryEvent) => void): Unsubscribe;
  /** Emits when the app returns to the foreground and has input focus. */
  onForeground(listener: () => void): Unsubscribe;
  /** Emits when connectivity returns after being lost. */
  onReconnect(listener: () => void): Unsubscribe;
}
