import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraFormat,
  useCodeScanner,
  type DeviceFilter,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '@interfaces/nativeViews';
import {toFileUri} from '../fileUri';

// Recent iPhones focus at close range only with the ultra-wide lens, which a
// combined device switches to automatically.
const DEVICE_FILTER = Platform.select<DeviceFilter>({
  ios: {physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera']},
});
const FORMAT_FILTERS = [
  {videoResolution: {width: 1920, height: 1080}},
  {photoResolution: {width: 3264, height: 1836}},
];
// Android lists its cameras asynchronously.
const DEVICE_TIMEOUT_MS = 5000;

export const CameraView = ({
  ref,
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
}: CameraViewProps) => {
  const cameraRef = useRef<Camera>(null);
  const device = useCameraDevice('back', DEVICE_FILTER);
  const format = useCameraFormat(device, FORMAT_FILTERS);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => {
      for (const {value} of codes) {
        if (value) {
          onCodeScanned(value);
        }
      }
    },
  });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!cameraRef.current) {
        throw new Error('takePhoto requires a camera device');
      }
      const photo = await cameraRef.current.takePhoto();
      return toFileUri(photo.path);
    },
  }));

  const reportMissingDevice = useEffectEvent(() =>
    onError(new Error(`No back camera found within ${DEVICE_TIMEOUT_MS} ms`)),
  );
  useEffect(() => {
    if (device) {
      return;
    }
    const timeoutId = setTimeout(
      () => reportMissingDevice(),
      DEVICE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [device]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      isActive={isActive}
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      zoom={device.neutralZoom}
      enableZoomGesture
      photo
      // The accelerometer gives no orientation when the phone is held flat.
      outputOrientation="preview"
      codeScanner={codeScanner}
      onError={onError}
    />
  );
};
