import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { BackHandler } from 'react-native';

import { SiteWebView } from '@/core/device/native/SiteWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

function requestLoad(url: string) {
  render(
    <SiteWebView
      url="https://career.example.ac.jp/"
      isFocused
      onLoad={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return screen.root.props.onShouldStartLoadWithRequest({ url, isTopFrame: true });
}

beforeEach(() => jest.clearAllMocks());

test('a page of the same host loads in the web view', () => {
  expect(requestLoad('https://career.example.ac.jp/events')).toBe(true);
});

test('a host that only shares the prefix opens in the system browser', () => {
  expect(requestLoad('https://career.example.ac.jp.example.com/')).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('https://career.example.ac.jp.example.com/');
});

test('an app scheme opens nothing', () => {
  expect(requestLoad('shirube://sign-in/verify?token=1')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a redirect to the www host loads in the web view', () => {
  expect(requestLoad('https://www.career.example.ac.jp/')).toBe(true);
});

test('a phone number opens the dialler', () => {
  requestLoad('tel:0312345678');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0312345678');
});

test("Android's back button stays in the site while it has history", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  requestLoad('https://career.example.ac.jp/events');

  act(() => screen.root.props.onNavigationStateChange({ canGoBack: true }));

  const [[, handleBackPress]] = addListener.mock.calls;
  expect(handleBackPress()).toBe(true);
});
