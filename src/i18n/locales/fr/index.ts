import type {en} from '../en';
import {account} from './account';
import {auth} from './auth';
import {booking} from './booking';
import {browser} from './browser';
import {common} from './common';
import {contracts} from './contracts';
import {customers} from './customers';
import {dispatch} from './dispatch';
import {errors} from './errors';
import {extraCharges} from './extraCharges';
import {home} from './home';
import {jobs} from './jobs';
import {manage} from './manage';
import {navigation} from './navigation';
import {notifications} from './notifications';
import {payments} from './payments';
import {photos} from './photos';
import {properties} from './properties';
import {reports} from './reports';
import {requests} from './requests';
import {serviceTypes} from './serviceTypes';
import {slots} from './slots';
import {staff} from './staff';
import {tracking} from './tracking';

export const fr: typeof en = {
  account,
  auth,
  booking,
  browser,
  common,
  contracts,
  customers,
  dispatch,
  errors,
  extraCharges,
  home,
  jobs,
  manage,
  navigation,
  notifications,
  payments,
  photos,
  properties,
  reports,
  requests,
  serviceTypes,
  slots,
  staff,
  tracking,
};
