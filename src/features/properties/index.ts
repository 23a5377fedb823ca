export {AddUnitRow} from './components/AddUnitRow';
export {NoPropertiesState} from './components/NoPropertiesState';
export {PropertyListCard} from './components/PropertyListCard';
export {UnitChecklist} from './components/UnitChecklist';
export {UnitRow} from './components/UnitRow';
export {useProperties} from './hooks/useProperties';
export {useUnitFormatters} from './hooks/useUnitFormatters';
export {useUnits} from './hooks/useUnits';
export {propertiesRoutes, type PropertiesParamList} from './routes';
