import { getNotificationUrl } from '../api/sync';
import type { SyncOptions } from './syncWorkspace';

export const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const ACCESS_CLOSE_CODES = [4401, 4403];

export interface RevisionSocketOptions extends Pick<SyncOptions, 'apiClient' | 'session'> {
  workspaceId: string;
  onRevision: (revision: number) => void;
  /** The token or the membership was refused. Only the response to a sync may be acted on. */
  onAccessRefused: () => void;
}

/** Reports the workspace's revisions and reconnects with backoff. Returns a function that stops. */
export function openRevisionSocket(options: RevisionSocketOptions): () => void {
  const { apiClient, session, workspaceId } = options;
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isStopped = false;

  function requestConnection(): void {
    session.getAccessToken().then(openConnection).catch(scheduleReconnect);
  }

  function openConnection(accessToken: string): void {
    if (isStopped) {
      return;
    }
    socket = new WebSocket(getNotificationUrl(apiClient));
    socket.onopen = () => socket?.send(JSON.stringify({ accessToken, workspaceId }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      options.onRevision(JSON.parse(data).revision);
    };
    socket.onerror = scheduleReconnect;
    socket.onclose = ({ code }) => {
      if (ACCESS_CLOSE_CODES.includes(code)) {
        options.onAccessRefused();
      }
      scheduleReconnect();
    };
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isStopped) {
      return;
    }
    // The jitter spreads the reconnects of all devices after a server restart.
    const delayMs = reconnectDelayMs * (0.5 + Math.random() / 2);
    reconnectTimer = setTimeout(() => {
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      requestConnection();
    }, delayMs);
  }

  requestConnection();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
