import {accountHandlers} from './account';
import {authHandlers} from './auth';
import {bookingHandlers} from './booking';
import {contractsHandlers} from './contracts';
import {customersHandlers} from './customers';
import {dispatchHandlers} from './dispatch';
import {extraChargesHandlers} from './extraCharges';
import {jobsHandlers} from './jobs';
import {manageHandlers} from './manage';
import {notificationsHandlers} from './notifications';
import {paymentsHandlers} from './payments';
import {photosHandlers} from './photos';
import {propertiesHandlers} from './properties';
import {reportsHandlers} from './reports';
import {requestsHandlers} from './requests';
import {serviceTypesHandlers} from './serviceTypes';
import {slotsHandlers} from './slots';
import {staffHandlers} from './staff';
import {trackingHandlers} from './tracking';

export const handlers = [
  ...accountHandlers,
  ...authHandlers,
  ...bookingHandlers,
  ...contractsHandlers,
  ...customersHandlers,
  ...dispatchHandlers,
  ...extraChargesHandlers,
  ...jobsHandlers,
  ...manageHandlers,
  ...notificationsHandlers,
  ...paymentsHandlers,
  ...photosHandlers,
  ...propertiesHandlers,
  ...reportsHandlers,
  ...requestsHandlers,
  ...serviceTypesHandlers,
  ...slotsHandlers,
  ...staffHandlers,
  ...trackingHandlers,
];
