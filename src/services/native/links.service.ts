import {Linking, Platform, Share} from 'react-native';
import type {LinkService} from '../platform';

const INTENT_URL_PATTERN = /^intent:(.*)#Intent(;.*)$/;

// Linking.openURL rejects when no app handles the URL. Unlike canOpenURL, it needs no list of schemes.
export const linkService: LinkService = {
  openDialer: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),

  composeSms(phoneNumber, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return Linking.openURL(
      `sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`,
    );
  },

  openDirections: ({lat, lng}) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    ),

  openUrl(url) {
    const intent = INTENT_URL_PATTERN.exec(url);
    return intent ? openIntent(intent[1], intent[2]) : Linking.openURL(url);
  },

  async shareText(text) {
    await Share.share({message: text});
  },
};

/** Linking does not parse `intent:<target>#Intent;<name>=<value>;…;end`. */
async function openIntent(target: string, parameters: string): Promise<void> {
  const scheme = /;scheme=([^;]+)/.exec(parameters)?.[1];
  const fallbackUrl = /;S\.browser_fallback_url=(http[^;]+)/.exec(
    parameters,
  )?.[1];
  try {
    await Linking.openURL(scheme ? `${scheme}:${target}` : target);
  } catch (error) {
    if (!fallbackUrl) {
      throw error;
    }
    await Linking.openURL(decodeURIComponent(fallbackUrl));
  }
}
