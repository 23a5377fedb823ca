import {createContext, useContext} from 'react';
import type {FirmConfig} from '../../services/api';

export const FirmConfigContext = createContext<FirmConfig | null>(null);

/** Available while signed in. `currentDate` and `currentTime` advance each minute, also offline. */
export function useFirmConfig(): FirmConfig {
  const config = useContext(FirmConfigContext);
  if (config === null) {
    throw new Error('useFirmConfig requires a FirmConfigContext ancestor');
  }
  return config;
}
