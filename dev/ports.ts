/** The loopback ports of `npm run dev`. */
export const DEV_PORTS = {
  preview: 5173,
  api: 3000,
  sfCloud: 3001,
  dynCloud: 3002,
  dynOnPrem: 3003,
};

export const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
