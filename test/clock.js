/** The time at which screen and browser tests start: Friday 2027-01-15, 08:02 in Tokyo. */
export const TEST_NOW = new Date('2027-01-15T08:02:00+09:00');
