const SHUTDOWN_TIMEOUT_MS = 25_000;

/**
 * Resolves at the first SIGINT or SIGTERM, and ends the process if it still runs SHUTDOWN_TIMEOUT_MS later.
 * Further signals are ignored, because npm forwards a signal that its process group has already received.
 */
export async function waitForShutdownSignal(logger) {
  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
