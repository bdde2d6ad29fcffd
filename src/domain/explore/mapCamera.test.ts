import { getInitialCamera } from './mapCamera';

const innsbruck = { lat: 47.27, lng: 11.39 };
const ischgl = { lat: 47.01, lng: 10.29 };
const vienna = { lat: 48.21, lng: 16.37 };

test.each([
  [undefined, innsbruck],
  [vienna, innsbruck],
  [ischgl, ischgl],
])('getInitialCamera with userPosition %j centres on %j', (userPosition, expectedCenter) => {
  expect(getInitialCamera(innsbruck, userPosition).center).toEqual(expectedCenter);
});
