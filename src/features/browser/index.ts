export {WebPage} from './components/WebPage';
export {browserRoutes, type BrowserParamList} from './routes';
export {BrowserScreen} from './screens/BrowserScreen';
