import {nativeModules} from '../support/nativeModules';
import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {WebPage} from '@device/views/WebPage';

const onError = jest.fn();

const renderPage = (url = 'https://tax.example/#/verify') =>
  render(<WebPage url={url} allowedHost="tax.example" onError={onError} />);

const emitViewEvent = (handlerName, nativeEvent) =>
  act(() =>
    screen.UNSAFE_getByType('RNCWebView').props[handlerName]({
      nativeEvent,
      persist: () => {},
      isDefaultPrevented: () => false,
    }),
  );

it.each([
  ['https://tax.example/invoice', true],
  ['https://TAX.example', true],
  ['http://tax.example/', false],
  ['https://tax.example.other.example/', false],
  ['https://tax.example@other.example/', false],
  ['https://other.example/@tax.example/', false],
  ['tel:123', false],
])('answers a navigation to %s with %p', (url, expected) => {
  renderPage();
  emitViewEvent('onShouldStartLoadWithRequest', {url, lockIdentifier: 1});

  expect(
    nativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier,
  ).toHaveBeenCalledWith(expected, 1);
});

it('opens no refused link in another app', () => {
  renderPage();
  emitViewEvent('onShouldStartLoadWithRequest', {url: 'tel:123'});

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('reports a first page on another host instead of loading it', () => {
  renderPage('https://other.example/');

  expect(screen.toJSON()).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
});

it.each(['onLoadingError', 'onHttpError', 'onContentProcessDidTerminate'])(
  'reports %s',
  handlerName => {
    renderPage();
    emitViewEvent(handlerName, {});

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
