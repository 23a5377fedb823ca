import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {NativeWebView} from '../../../src/services/native/NativeWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({bottom: 24}),
}));

function renderWebView(props = {}) {
  render(
    <NativeWebView
      url="https://pay.example/1"
      label="Checkout"
      shouldLoadUrl={url => url.startsWith('https:')}
      onLoad={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return screen.getByLabelText('Checkout').props;
}

it.each([
  ['https://bank.example/3ds', true],
  ['upi://pay', false],
])("returns the interceptor's decision for %s", (url, expectedDecision) => {
  expect(renderWebView().onShouldStartLoadWithRequest({url})).toBe(
    expectedDecision,
  );
});

it('lets URLs of every scheme reach the interceptor', () => {
  expect(renderWebView().originWhitelist).toEqual(['*']);
});

it.each([
  'onError',
  'onHttpError',
  'onRenderProcessGone',
  'onContentProcessDidTerminate',
])('reports an error after %s', handlerName => {
  const onError = jest.fn();

  renderWebView({onError})[handlerName]({preventDefault: jest.fn()});

  expect(onError).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 300, 276],
  ['android', 0, 0],
  ['ios', 300, 0],
])(
  'on %s, a keyboard height of %i gives a bottom margin of %i',
  (platform, height, expectedMargin) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest
      .mocked(useKeyboardState)
      .mockImplementationOnce(selector => selector({height}));

    expect(renderWebView().containerStyle).toEqual({
      marginBottom: expectedMargin,
    });
  },
);
