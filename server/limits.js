const MB = 1024 * 1024;

export const SERVER_LIMITS = {
  pushBytes: 4 * MB,
  accountRecordBytes: 200 * MB,
  accountPhotoBytes: 2048 * MB,
  // In each period: wrong passwords for one email, and sign-ins and sign-ups from one address.
  attemptsPerEmail: 10,
  attemptsPerAddress: 100,
  attemptPeriodMs: 15 * 60 * 1000,
};
