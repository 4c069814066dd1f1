export type Logger = {
  /** Records an error that the caller handles. `message` names the operation and its values. */
  logError: (message: string, error: unknown) => void;
};
