import {
  createBackendClient,
  type BackendClient,
} from '@api/createBackendClient';
import {usePreviewState} from '../previewState';
import {browserFiles} from './browserFiles';

const BASE_URL = `${window.location.origin}/api`;
const UNAVAILABLE = {status: 'unavailable'} as const;

const client = createBackendClient({baseUrl: BASE_URL, files: browserFiles});

/** Rejects when offline; otherwise gives the dev backend the preview's clock. */
const connectToBackend = async () => {
  const {isOffline, clockOffsetMs} = usePreviewState.getState();
  if (isOffline) {
    throw new Error('Network is offline');
  }
  if (import.meta.env.VITE_HAS_DEV_BACKEND === 'true') {
    await fetch(`${BASE_URL}/dev/clock`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({offsetMs: clockOffsetMs}),
    });
  }
  return client;
};

export const browserBackend: BackendClient = {
  ratesSource: {
    fetchRates: async () => (await connectToBackend()).ratesSource.fetchRates(),
  },
  resolver: {
    resolveReceipt: request =>
      connectToBackend().then(
        ({resolver}) => resolver.resolveReceipt(request),
        () => UNAVAILABLE,
      ),
    extractPhotoLink: imagePath =>
      connectToBackend().then(
        ({resolver}) => resolver.extractPhotoLink(imagePath),
        () => UNAVAILABLE,
      ),
    extractPdfLink: pdfPath =>
      connectToBackend().then(
        ({resolver}) => resolver.extractPdfLink(pdfPath),
        () => UNAVAILABLE,
      ),
  },
  usageReporter: {
    sendCounts: async counts =>
      (await connectToBackend()).usageReporter.sendCounts(counts),
  },
};
