export type EmitUrl = (url: string) => void;

/**
 * Subscribes to the events that arrive while the app runs, for the lifetime
 * of the JavaScript runtime. `readLaunch` emits the event that opened the
 * current window, if there is one.
 */
export type EntrySource = (emitUrl: EmitUrl) => {readLaunch(): Promise<void>};
