import type { Logger } from '../device';

export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
