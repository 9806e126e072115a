export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8790);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const VIEWPORTS = {
  tablet: { width: 1366, height: 1024 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
};
