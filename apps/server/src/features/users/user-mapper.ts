import type { User } from '@campus/domain';
import type { UserRow } from './user-repository.ts';

function getRosterLink({ isLinked, hasRoster, isAdmin, isLecturer }: UserRow): User['rosterLink'] {
  if (isLinked) return 'linked';
  return hasRoster && !isAdmin && !isLecturer ? 'pending' : 'none';
}

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    fullName: row.fullName,
    studentNumber: row.studentNumber,
    programme: row.programme,
    // The key makes the URL change with the photo, which invalidates the app's cached copy.
    photoUrl: row.photoKey && `/users/${row.id}/photo?key=${row.photoKey}`,
    isAdmin: row.isAdmin,
    isEmailVerified: row.isEmailVerified,
    isLecturer: row.isLecturer,
    rosterLink: getRosterLink(row),
    createdAt: row.createdAt.toISOString(),
  };
}
