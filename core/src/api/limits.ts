/** Every limit on input. docs/security.md explains them to operators. */
export const limits = {
  bodyBytes: 256 * 1024,
  uploadBytes: 10 * 1024 * 1024,
  nesting: 8,
  text: { name: 120, short: 40, address: 300, notes: 500, search: 200, email: 254 },
  page: { usual: 50, most: 500 },
  syncItems: 500,
  socketsPerSession: 20,
  socketBacklogBytes: 2 * 1024 * 1024,
  requestsInFlight: 2000,
  requestsPerMinute: { session: 600, uploads: 120, signedOutClient: 12_000 },
  signInCodes: { perMinute: 1, perHour: 5, perAddressDaily: 200, perClientHourly: 600, attempts: 5 },
  inviteGuesses: { perUserHourly: 10, perClientHourly: 300 },
} as const;
