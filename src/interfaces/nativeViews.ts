import type {ComponentType, Ref} from 'react';
import type {Day} from '@domain/calendar/day';

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG file. */
  takePhoto(): Promise<string>;
}

/** The view fills its parent. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Fires on every frame that contains a QR code. */
  onCodeScanned(text: string): void;
  onError(error: Error): void;
}

/** Mounting opens the picker; the parent unmounts it after either callback. */
export interface DatePickerProps {
  value: Day;
  minimumDay?: Day;
  maximumDay?: Day;
  onSelect(day: Day): void;
  onDismiss(): void;
}

/** The view fills its parent and loads only HTTPS pages on `allowedHost`. */
export interface WebPageProps {
  url: string;
  allowedHost: string;
  onError(): void;
}

export interface NativeViews {
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  WebPage: ComponentType<WebPageProps>;
}
