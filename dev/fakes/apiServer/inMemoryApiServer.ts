import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import { AUTH_ROUTES } from './authRoutes';
import { INVITE_ROUTES } from './inviteRoutes';
import type { RouteHandlers, RouteRequest } from './routeTypes';
import { HttpError, type ServerState, throwHttpError } from './serverState';
import { handleSync } from './syncRoute';
import { WORKSPACE_ROUTES } from './workspaceRoutes';

const ROUTES: RouteHandlers = {
  ...AUTH_ROUTES,
  ...WORKSPACE_ROUTES,
  ...INVITE_ROUTES,
  'POST /sync': handleSync,
  'GET /health': () => ({ status: 'ok' }),
  // This server knows no address and no road. The fakes for those are in server/dev.
  'POST /geocode': () => throwHttpError(404, 'address_not_found'),
  'POST /route': () => throwHttpError(503, 'router_unavailable'),
  'POST /route/week': () => throwHttpError(503, 'router_unavailable'),
  // It stores no files either. The tests in e2e/sync transfer photos with the real server.
  'PUT /workspaces/{workspaceId}/photos/{photoId}': () => throwHttpError(409, 'photo_storage_full'),
  'GET /workspaces/{workspaceId}/photos/{photoId}': () => throwHttpError(404, 'photo_not_found'),
};

/** The API for Jest. It replaces axios's transport, so it needs no socket and no real timers. */
export class InMemoryApiServer {
  isReachable = true;
  readonly requests: { route: string; accessToken: string }[] = [];
  private readonly state: ServerState = { users: [], sessions: [], workspaces: [], sentMail: [] };

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) {
      throw new AxiosError('server is unreachable', AxiosError.ERR_NETWORK, config);
    }
    const { status, body } = this.handleRequest(config);
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  createClient(): ApiClient {
    const client = createApiClient('');
    client.defaults.adapter = this.adapter;
    return client;
  }

  async getMailedCode(email: string): Promise<string> {
    return this.state.sentMail.findLast(({ recipient }) => recipient === email)?.code ?? '';
  }

  expireAccessTokens(): void {
    this.state.sessions.forEach((session) => (session.accessTokens = []));
  }

  revokeSessions(): void {
    this.state.sessions = [];
  }

  private handleRequest(config: InternalAxiosRequestConfig): { status: number; body: unknown } {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const accessToken = String(config.headers.Authorization ?? '').replace('Bearer ', '');
    this.requests.push({ route, accessToken });
    try {
      const { handler, pathParameters } = matchRoute(route);
      const requestBody: unknown =
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const body = handler({ state: this.state, body: requestBody, pathParameters, accessToken });
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (error instanceof HttpError) {
        return { status: error.status, body: { code: error.code, message: error.message } };
      }
      throw error;
    }
  }
}

type UntypedHandler = (request: RouteRequest<unknown, unknown>) => unknown;

function matchRoute(route: string): { handler: UntypedHandler; pathParameters: unknown } {
  for (const [template, handler] of Object.entries(ROUTES)) {
    const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(route);
    if (match) {
      return { handler: handler as UntypedHandler, pathParameters: match.groups };
    }
  }
  throwHttpError(404, 'not_found');
}
