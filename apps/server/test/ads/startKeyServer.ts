import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves the public keys of `signers` on loopback, with a settable status. */
export async function startKeyServer(signers) {
  const httpServer = createServer((_request, response) => {
    keyServer.requestCount += 1;
    const keys = keyServer.signers.map((signer) => signer.getPublicKey());
    response.writeHead(keyServer.status).end(JSON.stringify({ keys }));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const keyServer = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    signers,
    status: 200,
    requestCount: 0,
    close: () => once(httpServer.close(), 'close'),
  };
  return keyServer;
}
