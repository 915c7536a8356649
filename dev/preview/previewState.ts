import {create} from 'zustand';
import {persist} from 'zustand/middleware';

export const INITIAL_PREVIEW_STATE = {
  clockOffsetMs: 0,
  isOffline: false,
  isCameraDenied: false,
  areNotificationsDenied: false,
  isDiskFull: false,
  isDatabaseCorrupt: false,
  clipboardText: '',
  /** QR text that the panel sends to the camera stand-in, until it is read. */
  presentedQrText: '',
};

export type PreviewState = typeof INITIAL_PREVIEW_STATE;

/** The simulated phone's conditions, shared by the panel and the app's frame. */
export const usePreviewState = create(
  persist<PreviewState>(() => INITIAL_PREVIEW_STATE, {name: 'preview'}),
);

window.addEventListener('storage', ({key}) => {
  if (key === 'preview') {
    usePreviewState.persist.rehydrate();
  }
});

export const getPreviewNow = (): number =>
  Date.now() + usePreviewState.getState().clockOffsetMs;
