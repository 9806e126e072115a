import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { OrderSource, RouteLeg, RouteStatus, RouteStop } from '@/domain/routes/route';
import { recordColumns } from './recordColumns';

export const routes = sqliteTable('routes', {
  ...recordColumns,
  ownerId: text('owner_id').notNull(),
  date: text('date').notNull(),
  startLat: real('start_lat'),
  startLng: real('start_lng'),
  startLabel: text('start_label').notNull(),
  startTime: text('start_time').notNull(),
  returnToStart: integer('return_to_start', { mode: 'boolean' }).notNull(),
  stops: text('stops', { mode: 'json' }).$type<RouteStop[]>().notNull(),
  orderSource: text('order_source').$type<OrderSource>().notNull(),
  distanceMeters: integer('distance_meters'),
  durationSeconds: integer('duration_seconds'),
  polyline: text('polyline'),
  legs: text('legs', { mode: 'json' }).$type<RouteLeg[]>(),
  pathKey: text('path_key'),
  status: text('status').$type<RouteStatus>().notNull(),
  startedAt: text('started_at'),
});
