const NOTICE_DURATION_MS = 6000;

interface SystemNotice {
  /** The accessible name. A new notice replaces the one with the same label. */
  label: 'Phone notification' | 'Phone link';
  title: string;
  body: string;
  onPress?: () => void;
}

/** Displays what a phone's operating system would: a notification, or a handover to another app. */
export function showSystemNotice({
  label,
  title,
  body,
  onPress,
}: SystemNotice): void {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.role = 'status';
  notice.ariaLabel = label;
  notice.title = body;
  notice.append(createLine(title), createLine(body));
  notice.onclick = () => {
    notice.remove();
    onPress?.();
  };
  removeSystemNotice(label);
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

export function removeSystemNotice(label: SystemNotice['label']): void {
  document.querySelector(`.system-notice[aria-label="${label}"]`)?.remove();
}

function createLine(text: string): HTMLElement {
  const line = document.createElement('div');
  line.textContent = text;
  return line;
}
