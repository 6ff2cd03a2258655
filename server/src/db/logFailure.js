/** Not the whole error, since PostgreSQL's can quote the values of a row. */
export const logFailure = (log, { code, stack, message }) => log.error({ code, stack }, message);
