import {useState} from 'react';
import type {RequestStatus} from '../../../services/api';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';

const STATUSES_BY_GROUP = {
  all: undefined,
  awaitingPayment: ['pending_payment'],
  unassigned: ['pending'],
  assigned: ['assigned'],
  active: ['on_the_way', 'in_progress'],
  onTheWay: ['on_the_way'],
  inProgress: ['in_progress'],
  done: ['completed'],
  cancelled: ['cancelled'],
} satisfies Record<string, RequestStatus[] | undefined>;

type StatusGroup = keyof typeof STATUSES_BY_GROUP;

export const STATUS_GROUPS = Object.keys(STATUSES_BY_GROUP) as StatusGroup[];

// Stored in place of the current date, so a board left open moves on at midnight.
const TODAY = 'today';

export interface BoardFilter {
  statusGroup: StatusGroup;
  statuses: RequestStatus[] | undefined;
  /** Undefined selects all dates. */
  date: string | undefined;
  setStatusGroup: (statusGroup: StatusGroup) => void;
  setDate: (date: string | undefined) => void;
}

export function useBoardFilter(): BoardFilter {
  const {currentDate} = useFirmConfig();
  const [statusGroup, setStatusGroup] = useState<StatusGroup>('unassigned');
  const [storedDate, setStoredDate] = useState<string | undefined>(TODAY);

  return {
    statusGroup,
    statuses: STATUSES_BY_GROUP[statusGroup],
    date: storedDate === TODAY ? currentDate : storedDate,
    setStatusGroup,
    setDate: date => setStoredDate(date === currentDate ? TODAY : date),
  };
}
