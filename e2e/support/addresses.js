const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const WEB_PORT = API_PORT + 1;

module.exports = {
  API_PORT,
  WEB_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  WEB_URL: `http://127.0.0.1:${WEB_PORT}`,
};
