export interface ClipboardReader {
  /** True on iOS, where `readText` shows the system's paste prompt. */
  readRequiresPrompt: boolean;
  /** Never prompts. May be true for text that is not a link. */
  mayContainLink(): Promise<boolean>;
  readText(): Promise<string>;
}
