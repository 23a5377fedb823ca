export {bookingRoutes, type BookingParamList} from './routes';
