import type { AreaInput } from '@campus/domain';

/** The area of the session that is open whenever the development server starts. */
export const ENGINEERING_HALL: AreaInput = {
  name: 'Engineering Hall',
  lat: -6.8915,
  lng: 107.6107,
  radiusM: 100,
};

export const DEMO_AREAS: AreaInput[] = [
  ENGINEERING_HALL,
  { name: 'Electronics Lab', lat: -6.8896, lng: 107.6098, radiusM: 60 },
  { name: 'Automotive Workshop', lat: -6.8889, lng: 107.6119, radiusM: 80 },
  { name: 'Campus Mosque', lat: -6.8937, lng: 107.6112, radiusM: 120 },
];
