export {SlotPicker} from './components/SlotPicker';
export {SlotPickerSheet} from './components/SlotPickerSheet';
export {useBookableSlots} from './hooks/useSlots';
export {slotsRoutes, type SlotsParamList} from './routes';
