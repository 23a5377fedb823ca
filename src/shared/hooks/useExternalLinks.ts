import {useTranslation} from 'react-i18next';
import {usePlatformServices, type LinkService} from '../../services/platform';
import {formatPhone} from '../utils/phone.utils';
import {useToast} from './useToast';

/** The link service, with an error toast in place of each rejection. */
export function useExternalLinks(): LinkService {
  const {t} = useTranslation();
  const {links} = usePlatformServices();
  const showToast = useToast();

  function showLinkError() {
    showToast(t('common.links.noApp'), 'error');
  }

  function showDialerError(phoneNumber: string) {
    showToast(
      t('common.links.noDialer', {phone: formatPhone(phoneNumber)}),
      'error',
    );
  }

  return {
    openDialer: phoneNumber =>
      links.openDialer(phoneNumber).catch(() => showDialerError(phoneNumber)),
    composeSms: (phoneNumber, body) =>
      links.composeSms(phoneNumber, body).catch(showLinkError),
    openDirections: destination =>
      links.openDirections(destination).catch(showLinkError),
    openUrl: url => links.openUrl(url).catch(showLinkError),
    shareText: text => links.shareText(text).catch(showLinkError),
  };
}
