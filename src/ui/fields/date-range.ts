/** The dates that a date picker offers. A record or a draft cannot hold a year outside 1000 to 2999. */
export const DATE_RANGE = { min: '1900-01-01', max: '2999-12-31' };
