import type {LinkService} from '../../../src/services/platform';
import {showSystemNotice} from './systemNotice';

export const linkService: LinkService = {
  openDialer: phoneNumber => showLinkNotice('A phone would call', phoneNumber),
  composeSms: (phoneNumber, body) =>
    showLinkNotice(`A phone would text ${phoneNumber}`, body),
  openDirections: ({lat, lng}) =>
    showLinkNotice('A phone would show directions to', `${lat}, ${lng}`),
  openUrl: url => showLinkNotice('A phone would open', url),
  shareText: text => showLinkNotice('A phone would share', text),
};

/** Pressing the notice opens the web address in `body`, such as a shared payment link, in a new tab. */
async function showLinkNotice(title: string, body: string): Promise<void> {
  const webUrl = /https?:\/\/\S+/.exec(body)?.[0];
  showSystemNotice({
    label: 'Phone link',
    title,
    body,
    onPress: webUrl
      ? () => window.open(webUrl, '_blank', 'noopener')
      : undefined,
  });
}
