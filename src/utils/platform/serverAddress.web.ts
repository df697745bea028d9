export const SERVER_ADDRESS: string = window.location.origin;
