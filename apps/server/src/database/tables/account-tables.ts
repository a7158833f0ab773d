import type { Generated } from 'kysely';

export type CodePurpose = 'verification' | 'reset';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    fullName: string;
    studentNumber: string;
    programme: string | null;
    photoKey: string | null;
    isAdmin: Generated<boolean>;
    isEmailVerified: Generated<boolean>;
    createdAt: Date;
  };
  authSessions: {
    id: Generated<string>;
    /** Null after the account was deleted. */
    userId: string | null;
    refreshTokenHash: Buffer;
    previousRefreshTokenHash: Buffer | null;
    expiresAt: Date;
  };
  emailCodes: {
    id: string;
    userId: string;
    purpose: CodePurpose;
    /** Null, like `expiresAt`, until the mail job has created the code. */
    codeHash: string | null;
    attemptCount: number;
    expiresAt: Date | null;
  };
  photoDeletions: {
    key: string;
  };
  attemptCounters: {
    keyHash: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
}
