/** Something that the person at the terminal can put right. It is printed as a sentence, with no stack. */
export class StartupError extends Error {}

export function portInUse(port: number): StartupError {
  return new StartupError(`Port ${port} is in use; stop what is using it, or choose another with PORT=${port + 1}.`);
}
