import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Address } from '@/domain/contacts/address';
import type { GeocodePrecision, GeocodeStatus } from '@/domain/contacts/position';
import { recordColumns } from './recordColumns';

export const contacts = sqliteTable('contacts', {
  ...recordColumns,
  firstName: text('first_name').notNull(),
  lastName: text('last_name').notNull(),
  company: text('company'),
  address: text('address', { mode: 'json' }).$type<Address>(),
  phones: text('phones', { mode: 'json' }).$type<string[]>().notNull(),
  emails: text('emails', { mode: 'json' }).$type<string[]>().notNull(),
  tagIds: text('tag_ids', { mode: 'json' }).$type<string[]>().notNull(),
  ownerId: text('owner_id').notNull(),
  visitIntervalWeeks: integer('visit_interval_weeks'),
  lat: real('lat'),
  lng: real('lng'),
  geocodeStatus: text('geocode_status').$type<GeocodeStatus>(),
  geocodePrecision: text('geocode_precision').$type<GeocodePrecision>(),
  positionAddress: text('position_address', { mode: 'json' }).$type<Address>(),
  searchText: text('search_text').notNull(),
  nameSortKey: text('name_sort_key').notNull(),
  companySortKey: text('company_sort_key'),
  citySortKey: text('city_sort_key'),
});
