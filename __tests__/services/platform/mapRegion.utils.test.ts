import {calculateMapRegion} from '../../../src/services/platform';

it('displays a single position at street level', () => {
  expect(calculateMapRegion([{lat: 12, lng: 77}])).toEqual({
    latitude: 12,
    longitude: 77,
    latitudeDelta: 0.006,
    longitudeDelta: 0.006,
  });
});

it('centres several positions with a margin', () => {
  expect(
    calculateMapRegion([
      {lat: 10, lng: 70},
      {lat: 20, lng: 75},
    ]),
  ).toEqual({
    latitude: 15,
    longitude: 72.5,
    latitudeDelta: 16,
    longitudeDelta: 8,
  });
});

it('limits the region to the globe when positions are far apart', () => {
  expect(
    calculateMapRegion([
      {lat: -60, lng: -150},
      {lat: 70, lng: 150},
    ]),
  ).toMatchObject({latitudeDelta: 170, longitudeDelta: 360});
});

it('displays the world when there is no position', () => {
  expect(calculateMapRegion([])).toMatchObject({
    latitudeDelta: 100,
    longitudeDelta: 180,
  });
});
