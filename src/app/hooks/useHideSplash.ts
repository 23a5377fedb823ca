import {useEffect} from 'react';
import {usePlatformServices} from '../../services/platform';

/** Hides the native launch screen when the calling component mounts. */
export function useHideSplash(): void {
  const {splash} = usePlatformServices();

  useEffect(() => {
    splash.hide();
  }, [splash]);
}
