export {ExtraChargeFooter} from './components/ExtraChargeFooter';
export {ExtraChargesSection} from './components/ExtraChargesSection';
export {extraChargesRoutes, type ExtraChargesParamList} from './routes';
export {findDueCharge} from './utils/extraCharges.utils';
