import type { paths } from '@/services/api/generated/schema';
import type { ServerState } from './serverState';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Body> = { content: { 'application/json': Body } };

type RouteEntry = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object
      ? { route: `${Uppercase<Name>} ${Path}`; operation: paths[Path][Name] }
      : never;
  }[Method];
}[keyof paths];

export interface RouteRequest<Body, Parameters> {
  state: ServerState;
  body: Body;
  pathParameters: Parameters;
  accessToken: string;
}

type Handler<Operation> = (
  request: RouteRequest<
    Operation extends { requestBody: Json<infer Body> } ? Body : never,
    Operation extends { parameters: { path: infer Parameters } } ? Parameters : never
  >,
) => Operation extends { responses: { 200: Json<infer Body> } } ? Body : undefined;

/** A handler for each route of the OpenAPI file, by a key such as `POST /auth/login`. */
export type RouteHandlers = {
  [Entry in RouteEntry as Entry['route']]: Handler<Entry['operation']>;
};
