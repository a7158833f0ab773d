/** Holds the databases and the users' files. `withBackupExclusion` excludes it from iOS backups. */
export const USER_DATA_DIRECTORY_NAME = 'user-data';
