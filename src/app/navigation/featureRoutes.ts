import {accountRoutes, type AccountParamList} from '../../features/account';
import {bookingRoutes, type BookingParamList} from '../../features/booking';
import {browserRoutes, type BrowserParamList} from '../../features/browser';
import {
  contractsRoutes,
  type ContractsParamList,
} from '../../features/contracts';
import {
  customersRoutes,
  type CustomersParamList,
} from '../../features/customers';
import {dispatchRoutes, type DispatchParamList} from '../../features/dispatch';
import {
  extraChargesRoutes,
  type ExtraChargesParamList,
} from '../../features/extraCharges';
import {jobsRoutes, type JobsParamList} from '../../features/jobs';
import {
  notificationsRoutes,
  type NotificationsParamList,
} from '../../features/notifications';
import {paymentsRoutes, type PaymentsParamList} from '../../features/payments';
import {photosRoutes, type PhotosParamList} from '../../features/photos';
import {
  propertiesRoutes,
  type PropertiesParamList,
} from '../../features/properties';
import {reportsRoutes, type ReportsParamList} from '../../features/reports';
import {requestsRoutes, type RequestsParamList} from '../../features/requests';
import {
  serviceTypesRoutes,
  type ServiceTypesParamList,
} from '../../features/serviceTypes';
import {slotsRoutes, type SlotsParamList} from '../../features/slots';
import {staffRoutes, type StaffParamList} from '../../features/staff';
import type {FeatureRoute} from '../../shared/navigation';

export type FeatureParamList = AccountParamList &
  BookingParamList &
  BrowserParamList &
  ContractsParamList &
  CustomersParamList &
  DispatchParamList &
  ExtraChargesParamList &
  JobsParamList &
  NotificationsParamList &
  PaymentsParamList &
  PhotosParamList &
  PropertiesParamList &
  ReportsParamList &
  RequestsParamList &
  ServiceTypesParamList &
  SlotsParamList &
  StaffParamList;

export const featureRoutes: FeatureRoute[] = [
  ...accountRoutes,
  ...bookingRoutes,
  ...browserRoutes,
  ...contractsRoutes,
  ...customersRoutes,
  ...dispatchRoutes,
  ...extraChargesRoutes,
  ...jobsRoutes,
  ...notificationsRoutes,
  ...paymentsRoutes,
  ...photosRoutes,
  ...propertiesRoutes,
  ...reportsRoutes,
  ...requestsRoutes,
  ...serviceTypesRoutes,
  ...slotsRoutes,
  ...staffRoutes,
];
