export type Unsubscribe = () => void;

export interface Coordinates {
  lat: number;
  lng: number;
}
