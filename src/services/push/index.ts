export {serverPushSource} from './serverPushSource';
