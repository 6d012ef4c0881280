import type { Page } from '@playwright/test';

/**
 * Records the bodies of fetch and XHR responses, and returns a getter for their text. Firestore's
 * responses are streams that stay open, so `response.text()` would never resolve.
 */
export async function recordResponses(page: Page) {
  const session = await page.context().newCDPSession(page);
  const chunks: Buffer[] = [];
  session.on('Network.dataReceived', ({ data }) => {
    if (data) chunks.push(Buffer.from(data, 'base64'));
  });
  session.on('Network.requestWillBeSent', async ({ requestId, type }) => {
    if (type !== 'Fetch' && type !== 'XHR') return;
    // This rejects for a response that has finished, which `requestfinished` records.
    const stream = await session
      .send('Network.streamResourceContent', { requestId })
      .catch(() => null);
    if (stream) chunks.push(Buffer.from(stream.bufferedData, 'base64'));
  });
  page.on('requestfinished', async (request) => {
    if (request.method() !== 'POST' && !request.url().includes('firestore')) return;
    const body = await request
      .response()
      .then((response) => response?.body())
      .catch(() => null);
    if (body) chunks.push(body);
  });
  await session.send('Network.enable');
  return () => Buffer.concat(chunks).toString();
}
