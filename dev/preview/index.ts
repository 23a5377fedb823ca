import {renderApp} from './renderApp';

const MAX_PHONE_WIDTH_PX = 500;

// In a frame, the window has the phone's size, so dialogs, sheets and dimensions behave as on a phone.
function renderPhoneFrame(container: HTMLElement): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Coolside';
  frame.src = '/preview/index.html';
  container.append(frame);
}

const root = document.getElementById('root')!;

if (window.parent !== window) {
  // The address bar's URL is the app's deep link.
  window.history.replaceState(null, '', window.parent.location.href);
  renderApp(root);
} else if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
  renderPhoneFrame(root);
} else {
  renderApp(root);
}
