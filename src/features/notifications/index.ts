export {NotificationBell} from './components/NotificationBell';
export {PushListener} from './components/PushListener';
export {notificationsRoutes, type NotificationsParamList} from './routes';
