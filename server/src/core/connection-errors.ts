/** Socket errors, then SQLSTATE: connection exception, too many connections, shutdown and startup. */
const CONNECTION_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|0800\d|53300|57P0[123])$/;
/** node-postgres gives these failures no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Whether `error` or one of its causes says that the database or the object store is unreachable. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    CONNECTION_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}
