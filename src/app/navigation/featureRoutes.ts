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
import {homeRoutes, type HomeParamList} from '../../features/home';
import {jobsRoutes, type JobsParamList} from '../../features/jobs';
import {manageRoutes, type ManageParamList} from '../../features/manage';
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
import {trackingRoutes, type TrackingParamList} from '../../features/tracking';
import type {FeatureRoute} from '../../shared/navigation';

export type FeatureParamList = AccountParamList &
  BookingParamList &
  BrowserParamList &
  ContractsParamList &
  CustomersParamList &
  DispatchParamList &
  ExtraChargesParamList &
  HomeParamList &
  JobsParamList &
  ManageParamList &
  NotificationsParamList &
  PaymentsParamList &
  PhotosParamList &
  PropertiesParamList &
  ReportsParamList &
  RequestsParamList &
  ServiceTypesParamList &
  SlotsParamList &
  StaffParamList &
  TrackingParamList;

export const featureRoutes: FeatureRoute[] = [
  ...accountRoutes,
  ...bookingRoutes,
  ...browserRoutes,
  ...contractsRoutes,
  ...customersRoutes,
  ...dispatchRoutes,
  ...extraChargesRoutes,
  ...homeRoutes,
  ...jobsRoutes,
  ...manageRoutes,
  ...notificationsRoutes,
  ...paymentsRoutes,
  ...photosRoutes,
  ...propertiesRoutes,
  ...reportsRoutes,
  ...requestsRoutes,
  ...serviceTypesRoutes,
  ...slotsRoutes,
  ...staffRoutes,
  ...trackingRoutes,
];
