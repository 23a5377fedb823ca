import type {Coordinates, LinkService} from '../../src/services/platform';

type OpenedLink =
  | {type: 'dialer'; phoneNumber: string}
  | {type: 'sms'; phoneNumber: string; body: string}
  | {type: 'directions'; destination: Coordinates}
  | {type: 'url'; url: string}
  | {type: 'share'; text: string};

export class FakeLinkService implements LinkService {
  readonly openedLinks: OpenedLink[] = [];
  /** With false, each method rejects, as on a phone without a matching app. */
  canOpenLinks = true;

  openDialer = (phoneNumber: string) =>
    this.openLink({type: 'dialer', phoneNumber});
  composeSms = (phoneNumber: string, body: string) =>
    this.openLink({type: 'sms', phoneNumber, body});
  openDirections = (destination: Coordinates) =>
    this.openLink({type: 'directions', destination});
  openUrl = (url: string) => this.openLink({type: 'url', url});
  shareText = (text: string) => this.openLink({type: 'share', text});

  private async openLink(link: OpenedLink): Promise<void> {
    if (!this.canOpenLinks) {
      throw new Error(`No app handles the link: type=${link.type}`);
    }
    this.openedLinks.push(link);
  }
}
