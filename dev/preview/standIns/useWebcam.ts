import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const SCAN_INTERVAL_MS = 150;

// By default, the library fetches its WebAssembly from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

export const captureFrame = (video: HTMLVideoElement) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  context.drawImage(video, 0, 0);
  return context;
};

const readQrCodes = async (video: HTMLVideoElement | null) =>
  video?.videoWidth
    ? readBarcodes(
        captureFrame(video).getImageData(
          0,
          0,
          video.videoWidth,
          video.videoHeight,
        ),
        {formats: ['QRCode']},
      )
    : [];

/** Streams the webcam into `videoRef` while `isActive`, and reports each QR code in view. */
export const useWebcam = (
  isActive: boolean,
  onCodeScanned: (text: string) => void,
) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasWebcam, setHasWebcam] = useState(true);
  const reportCode = useEffectEvent(onCodeScanned);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const streamRequest = navigator.mediaDevices
      .getUserMedia({video: {facingMode: 'environment', width: 1280}})
      .catch(() => null);
    streamRequest.then(stream => {
      setHasWebcam(stream !== null);
      if (videoRef.current) {
        videoRef.current.srcObject = stream;
      }
    });
    const timer = setInterval(async () => {
      const codes = await readQrCodes(videoRef.current);
      codes.forEach(({text}) => reportCode(text));
    }, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      streamRequest.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [isActive]);

  return {videoRef, hasWebcam};
};
