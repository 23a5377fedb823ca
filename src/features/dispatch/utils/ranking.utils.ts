import type {EngineerFit} from '../../../services/api';

/** `engineers` is in the server's order. No one is recommended when all are busy. */
export function findBestFit(engineers: EngineerFit[]): EngineerFit | undefined {
  return engineers.find(engineer => !engineer.isBusy);
}
