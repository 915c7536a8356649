import {useEffect, useImperativeHandle} from 'react';
import type {CameraViewProps} from '@interfaces/nativeViews';
import {SAMPLE_RECEIPTS} from '../../backend/sampleReceipts';
import {drawReceiptPhoto} from '../../samples/drawReceiptPhoto';
import {usePreviewState} from '../previewState';
import {getSampleQrText} from '../sampleCodes';
import {captureFrame, useWebcam} from './useWebcam';
import './camera.css';

/** Reads QR codes from the webcam. Without one, it offers the sample receipts. */
export const BrowserCamera = ({
  ref,
  isActive,
  isTorchOn,
  onCodeScanned,
}: CameraViewProps) => {
  const {videoRef, hasWebcam} = useWebcam(isActive, onCodeScanned);
  const presentedQrText = usePreviewState(state => state.presentedQrText);

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      videoRef.current?.videoWidth
        ? captureFrame(videoRef.current).canvas.toDataURL('image/jpeg')
        : drawReceiptPhoto(),
  }));

  useEffect(() => {
    if (isActive && presentedQrText) {
      usePreviewState.setState({presentedQrText: ''});
      onCodeScanned(presentedQrText);
    }
  }, [isActive, onCodeScanned, presentedQrText]);

  return (
    <div className="camera" data-torch={isTorchOn}>
      {hasWebcam ? (
        <video ref={videoRef} aria-hidden autoPlay muted playsInline />
      ) : (
        <div className="samples">
          No webcam. Scan a sample:
          {SAMPLE_RECEIPTS.map(({id, label}) => (
            <button
              key={id}
              onClick={async () => onCodeScanned(await getSampleQrText(id))}>
              {label}
            </button>
          ))}
        </div>
      )}
    </div>
  );
};
