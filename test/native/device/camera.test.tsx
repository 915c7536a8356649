import {emitNativeEvent, nativeModules} from '../support/nativeModules';
import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera} from 'react-native-vision-camera';
import {requestCameraPermission} from '@device/cameraPermission';
import {CameraView} from '@device/views/CameraView';

const createFormat = (width, height) => ({
  videoWidth: width,
  videoHeight: height,
  photoWidth: width,
  photoHeight: height,
});
const BACK_CAMERA = {
  id: 'back',
  position: 'back',
  physicalDevices: ['wide-angle-camera'],
  hasTorch: true,
  neutralZoom: 1,
  formats: [createFormat(640, 480), createFormat(1920, 1080)],
};

const ref = createRef();
const onCodeScanned = jest.fn();
const onError = jest.fn();

const setDevices = devices =>
  act(() => emitNativeEvent('CameraDevicesChanged', devices));

const renderCamera = devices => {
  setDevices(devices);
  render(
    <CameraView
      ref={ref}
      isActive
      isTorchOn
      onCodeScanned={onCodeScanned}
      onError={onError}
    />,
  );
};

const getNativeProps = () => screen.UNSAFE_getByType('CameraView').props;

beforeEach(() => jest.useFakeTimers());

it.each([
  ['denied', 'granted'],
  ['not-determined', 'denied'],
])('asks when the status is %s, and reports %s', async (status, answer) => {
  nativeModules.CameraView.getCameraPermissionStatus.mockReturnValue(status);
  nativeModules.CameraView.requestCameraPermission.mockResolvedValue(answer);

  expect(await requestCameraPermission()).toBe(answer);
});

it('reports only the codes that have a value', () => {
  renderCamera([BACK_CAMERA]);
  getNativeProps().onCodeScanned({nativeEvent: {codes: [{}, {value: 'text'}]}});

  expect(onCodeScanned.mock.calls).toEqual([['text']]);
});

it('scans at 1920 by 1080', () => {
  renderCamera([BACK_CAMERA]);

  expect(getNativeProps().format).toEqual(createFormat(1920, 1080));
});

it.each([
  [true, 'on'],
  [false, 'off'],
])('with hasTorch %p sets the torch %s', (hasTorch, expected) => {
  renderCamera([{...BACK_CAMERA, hasTorch}]);

  expect(getNativeProps().torch).toBe(expected);
});

it.each(['/cache/a.jpg', 'file:///cache/a.jpg'])(
  'returns the photo %s as a file URI',
  async path => {
    jest.spyOn(Camera.prototype, 'takePhoto').mockResolvedValueOnce({path});
    renderCamera([BACK_CAMERA]);

    expect(await ref.current.takePhoto()).toBe('file:///cache/a.jpg');
  },
);

it('reports a native camera error', () => {
  renderCamera([BACK_CAMERA]);
  getNativeProps().onError({
    nativeEvent: {code: 'device/camera-already-in-use', message: 'In use'},
  });

  expect(onError.mock.lastCall[0].message).toBe('In use');
});

it('waits for a camera that is listed late', () => {
  renderCamera([]);
  setDevices([BACK_CAMERA]);
  jest.runAllTimers();

  expect(getNativeProps().cameraId).toBe('back');
  expect(onError).not.toHaveBeenCalled();
});

it('reports a phone without a back camera', () => {
  renderCamera([]);
  jest.runAllTimers();

  expect(onError.mock.lastCall[0].message).toContain('No back camera');
});

it('rejects takePhoto without a camera', async () => {
  renderCamera([]);

  await expect(ref.current.takePhoto()).rejects.toThrow('requires a camera');
});
