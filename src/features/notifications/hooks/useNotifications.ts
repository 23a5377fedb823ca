import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  getUnreadCountOptions,
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from '../../../services/api';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';
import {useToast} from '../../../shared/hooks/useToast';

export function useNotifications() {
  return usePaginatedQuery(listNotificationsInfiniteOptions());
}

export function useUnreadCount(): number {
  return useQuery(getUnreadCountOptions()).data?.count ?? 0;
}

export function useMarkNotificationRead() {
  return useMutation({
    ...markNotificationReadMutation(),
    // Safe to repeat and to delay, so a notification opened offline is marked on reconnection.
    networkMode: 'online',
    meta: {invalidates: ['notifications']},
  });
}

export function useMarkAllNotificationsRead() {
  const {t} = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return useMutation({
    ...markAllNotificationsReadMutation(),
    onSuccess: () => showToast(t('notifications.allMarkedRead')),
    onError: showErrorToast,
    meta: {invalidates: ['notifications']},
  });
}
