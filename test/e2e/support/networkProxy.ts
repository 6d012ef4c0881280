import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { isListenChannelUrl } from './channelTracker';

/** `disconnected` is `offline` with the app's own files unreachable too, as in a real browser. */
export type NetworkState = 'online' | 'offline' | 'disconnected' | 'stalled';

export interface NetworkProxy {
  url: string;
  setState: (state: NetworkState) => void;
  close: () => void;
}

export interface ProxyHosts {
  /** `host:port` of the app's own files, which a phone holds locally: served unless `disconnected`. */
  appHost: string;
  /** `host:port` of each emulator. A request to any other host is aborted. */
  backendHosts: readonly string[];
}

/**
 * Starts the HTTP proxy that is one device's network. Playwright's `route` cannot interrupt a
 * Firestore stream that is already open, and its `setOffline` also blocks the app's own files.
 */
export async function startNetworkProxy({
  appHost,
  backendHosts,
}: ProxyHosts): Promise<NetworkProxy> {
  let state: NetworkState = 'online';
  const backendResponses = new Set<ServerResponse>();

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://invalid');
    if (state === 'disconnected') {
      response.destroy();
    } else if (url.host === appHost) {
      forwardRequest(url, request, response);
    } else if (!backendHosts.includes(url.host) || state === 'offline') {
      response.destroy();
    } else if (isListenChannelUrl(url) && url.searchParams.get('TYPE') === 'terminate') {
      // The emulator would keep the channel's targets, and the tracker could not remove them.
      response.end();
    } else {
      backendResponses.add(response);
      response.once('close', () => backendResponses.delete(response));
      if (state === 'online') forwardRequest(url, request, response);
    }
  });
  // With no 'connect' listener, Node closes every HTTPS and WebSocket tunnel.
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setState(nextState: NetworkState): void {
    if (nextState === state) return;
    state = nextState;
    for (const response of backendResponses) {
      // A corked socket stays open and sends nothing.
      if (state === 'stalled') response.socket?.cork();
      else response.destroy();
    }
  }

  function close(): void {
    server.close();
    server.closeAllConnections();
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, setState, close };
}

function forwardRequest(url: URL, request: IncomingMessage, response: ServerResponse): void {
  const headers = { ...request.headers, connection: 'close' };
  const upstreamRequest = createRequest(url, { method: request.method, headers, agent: false });
  upstreamRequest.once('response', (upstreamResponse) => {
    response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
    upstreamResponse.once('error', () => response.destroy()).pipe(response);
  });
  upstreamRequest.on('error', () => response.destroy());
  response.once('close', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}
