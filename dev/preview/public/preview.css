html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: #dce3ea;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* native-stack hides covered screens with display:none, where FlashList measures 0 px rows and mounts every item. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 32px);
  margin: auto;
  border: 0;
  border-radius: 40px;
  box-shadow: 0 0 0 6px #10202e;
}

/* react-native-web ignores StatusBar, so the filter derives black or white from the pixels behind the mask. */
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  height: 47px;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(20);
  mask:
    url('status-time.svg') left 38px top 20px no-repeat,
    url('status-icons.svg') right 28px top 20px no-repeat;
}

/* Fits into the status bar's height, so that it covers no control. */
.system-notice {
  position: fixed;
  inset: 4px 24px auto;
  z-index: 10001;
  padding: 4px 16px;
  border-radius: 20px;
  background: #000;
  color: #fff;
  font: 12px/16px Inter-Regular;
  cursor: default;
}
.system-notice > div {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.system-notice > :first-child {
  font-family: Inter-SemiBold;
}

.map-surface {
  position: absolute;
  inset: 0;
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map-surface.static {
  pointer-events: none;
}
.map-marker {
  position: absolute;
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  transform: translate(-50%, -50%);
}
.web-view {
  background: #fff;
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #2a3642;
  }
}

/* The phone's text size setting. Icons, which are hidden from screen readers, keep their size. */
:root {
  --font-scale: 1;
}

[dir='auto']:not([aria-hidden]) {
  zoom: var(--font-scale);
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
