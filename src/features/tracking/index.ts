export {LiveTrackingSection} from './components/LiveTrackingSection';
export {LocationSharingBanner} from './components/LocationSharingBanner';
export {LocationSharingProvider} from './components/LocationSharingProvider';
export {useSharedRequestId} from './hooks/useLocationSharing';
export {StaffMapScreen} from './screens/StaffMapScreen';
