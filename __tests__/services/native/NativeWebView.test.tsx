import {render, screen} from '@testing-library/react-native';
import {NativeWebView} from '../../../src/services/native/NativeWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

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

it('loads an inline frame without asking the interceptor', () => {
  expect(
    renderWebView().onShouldStartLoadWithRequest({url: 'about:srcdoc'}),
  ).toBe(true);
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
