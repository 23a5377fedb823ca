import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, type ReactNode} from 'react';
import {API_TAGS, invalidateTags, type FirmConfig} from '../../services/api';
import {FirmConfigContext} from '../../shared/hooks/useFirmConfig';
import {useServerTime} from '../../shared/hooks/useServerTime';
import {getDatePart} from '../../shared/utils/date.utils';
import {formatInOffsetOf} from '../utils/firmTime.utils';

const CLOCK_INTERVAL_MS = 60_000;

interface FirmConfigProviderProps {
  config: FirmConfig;
  children: ReactNode;
}

/** Advances the clock of `config` between fetches, so that "today" changes at the firm's midnight even offline. */
export function FirmConfigProvider({
  config,
  children,
}: FirmConfigProviderProps) {
  const queryClient = useQueryClient();
  const currentTime = formatInOffsetOf(
    config.currentTime,
    useServerTime(CLOCK_INTERVAL_MS),
  );
  const currentDate = getDatePart(currentTime);
  const previousDate = useRef(currentDate);

  useEffect(() => {
    // The server derives overdue jobs, counters and bookable slots from the date.
    if (currentDate !== previousDate.current) {
      previousDate.current = currentDate;
      invalidateTags(queryClient, API_TAGS);
    }
  }, [currentDate, queryClient]);

  const value = useMemo(
    () => ({...config, currentDate, currentTime}),
    [config, currentDate, currentTime],
  );

  return <FirmConfigContext value={value}>{children}</FirmConfigContext>;
}
