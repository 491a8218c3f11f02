// Not the default ports, so that the tests can run beside `npm run dev`.
export const API_PORT = 3190;
export const METRO_PORT = 8190;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
