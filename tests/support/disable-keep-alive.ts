// The emulators close a connection after 5 s without a request. When a test blocks its event loop
// across that moment, Node's fetch reuses the closed connection and fails with UND_ERR_SOCKET.
const fetchWithKeepAlive = globalThis.fetch;

globalThis.fetch = (input, options) => {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return fetchWithKeepAlive(request);
};
