declare const process: { env: { CORKLOOM_SERVER_URL: string } };

/** Checked by metro.config.js, and written into the bundle by Babel. */
export const SERVER_URL = process.env.CORKLOOM_SERVER_URL;
