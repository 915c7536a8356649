import type {View} from 'react-native';
import type {DecimalMark} from '@domain/money/parseAmount';
import type {RatesSource, ReceiptResolver, UsageReporter} from './backendApi';
import type {ClipboardReader} from './clipboard';
import type {Database} from './database';
import type {SystemEvents} from './events';
import type {FilePicker, FileStorage, Sharing} from './files';
import type {NativeViews} from './nativeViews';
import type {Notifier} from './notifier';
import type {PermissionStatus} from './permission';
import type {Preferences} from './preferences';

/** The dependencies of the actions. None of them requires a rendered UI. */
export interface CoreServices {
  openDatabase(): Promise<Database>;
  /** Returns epoch milliseconds. */
  getNow(): number;
  createId(): string;
  decimalMark: DecimalMark;
  preferences: Preferences;
  notifier: Notifier;
  files: FileStorage;
  ratesSource: RatesSource;
  resolver: ReceiptResolver;
  usageReporter: UsageReporter;
}

/** Everything that an entry point injects into `App`. */
export interface Services extends CoreServices {
  clipboard: ClipboardReader;
  events: SystemEvents;
  filePicker: FilePicker;
  sharing: Sharing;
  views: NativeViews;
  /** Never prompts. */
  getCameraPermission(): PermissionStatus;
  requestCameraPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Renders `view` to a temporary PNG file and returns its URI. */
  captureView(view: View): Promise<string>;
}
