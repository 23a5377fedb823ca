import {
  createEmitter,
  type ConnectivityService,
} from '../../src/services/platform';

export class FakeConnectivityService implements ConnectivityService {
  private isOnline = true;
  private readonly changes = createEmitter<boolean>();

  subscribe = (listener: (isOnline: boolean) => void) => {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
