/** Opens this app's page in the system's settings. False in a browser, where no page may do that: say where to look. */
export type OpenSettings = () => Promise<boolean>;
