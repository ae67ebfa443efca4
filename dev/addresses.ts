export const APP_PORT = 8081
export const SERVER_PORT = 8082
export const SITE_PORT = 8083

export const APP_ORIGIN = `http://localhost:${APP_PORT}`
export const SITE_ORIGIN = `http://example.test:${SITE_PORT}`
export const SERVER_ORIGIN = `http://localhost:${SERVER_PORT}`

/** The simulated device whose container the extension uses in `npm run dev`. */
export const PRIMARY_DEVICE_ID = 'a'
