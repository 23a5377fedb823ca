export {createFakeServices, type FakeServices} from './createFakeServices';
