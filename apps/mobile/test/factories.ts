import { CAMPUS_CENTER } from './fakes/fake-hardware';

export function buildUser(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    email: 'siti@campus.example',
    fullName: 'Siti Nurhaliza',
    studentNumber: '0012345',
    programme: null,
    photoUrl: null,
    isAdmin: false,
    isEmailVerified: true,
    isLecturer: false,
    rosterLink: 'none',
    hasDuplicateNumber: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildArea(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    name: 'Engineering Hall',
    ...CAMPUS_CENTER,
    radiusM: 100,
    active: true,
    ...overrides,
  };
}

/** Defaults to 11 January 2027, 08:00–09:40, which is open when the test device's clock starts. */
export function buildSession({
  date = '2027-01-11',
  startTime = '08:00',
  endTime = '09:40',
  area = buildArea(),
  ...overrides
} = {}) {
  return {
    id: crypto.randomUUID(),
    areaId: area.id,
    area,
    date,
    startTime,
    endTime,
    startsAt: `${date}T${startTime}:00.000+07:00`,
    endsAt: `${date}T${endTime}:00.000+07:00`,
    courseId: null,
    courseName: null,
    classGroup: null,
    isCancelled: false,
    createdBy: null,
    checkInCount: 0,
    ...overrides,
  };
}

export function buildCheckIn(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    userId: crypto.randomUUID(),
    sessionId: crypto.randomUUID(),
    areaName: 'Engineering Hall',
    radiusM: 100,
    ...CAMPUS_CENTER,
    accuracyM: 10,
    distanceM: 40,
    photoKey: 'photo.jpg',
    takenAt: '2027-01-11T08:04:00.000+07:00',
    receivedAt: '2027-01-11T08:04:00.000+07:00',
    status: 'accepted',
    rejectReason: null,
    fullName: 'Siti Nurhaliza',
    studentNumber: '0012345',
    flags: [],
    decisions: [],
    ...overrides,
  };
}

export function buildPage(items) {
  return { items, nextCursor: null };
}
