type Mocked<Spec> = {
  [Name in keyof Spec]: Spec[Name] extends (...args: any[]) => any ? jest.MockedFunction<Spec[Name]> : Spec[Name];
};

/** The part of a native module that the app reaches, checked against the library's own spec, each method a spy. */
export function fake<Spec>() {
  return <Part extends Partial<Spec>>(part: Part) =>
    Object.fromEntries(
      Object.entries(part).map(([name, value]) => [
        name,
        typeof value === 'function' ? jest.fn(value as never) : value,
      ]),
    ) as Mocked<Pick<Spec, keyof Part & keyof Spec>>;
}

/** What NativeEventEmitter needs of a module. */
export const emitter = { addListener() {}, removeListeners() {} };

/** A rejected native promise, as React Native hands it to JavaScript. */
export function nativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
