export type ErrorCode = string;

export interface ErrorBody {
  code: ErrorCode;
}

export interface FirmConfig {
  currency: string;
  currencyExponent: number;
  timeZone: string;
  currentDate: string;
  currentTime: string;
  phoneRegion: string;
  bookingWindowDays: number;
  mapCenter: {lat: number; lng: number};
  firm: {name: string; phone: string; email: string; address: string};
}
