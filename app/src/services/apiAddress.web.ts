/** The server that sent the page also holds the API. */
export const serverOrigin: string = window.location.origin;
