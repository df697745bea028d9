/** Something that the person at the terminal can put right. It is printed as a sentence, with no stack. */
export class StartupError extends Error {}

/** Explains why a server could not listen, if the system refused. Any other error is returned as it is. */
export function listenFailure(error: NodeJS.ErrnoException, host: string, port: number, setting = 'PORT'): Error {
  if (error.code === 'EADDRINUSE') {
    return new StartupError(
      `Port ${port} is in use; stop what is using it, or choose another with ${setting}=${port + 1}.`,
    );
  }
  return error.syscall ? new StartupError(`Cannot listen on ${host}, port ${port} (${error.code}).`) : error;
}
