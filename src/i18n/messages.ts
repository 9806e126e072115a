import type { en } from './locales/en';

interface PluralMessage {
  one?: string;
  other: string;
}

type MessageEntries<Catalog, Prefix extends string = ''> = {
  [Name in keyof Catalog & string]: Catalog[Name] extends string | PluralMessage
    ? { key: `${Prefix}${Name}`; message: Catalog[Name] }
    : MessageEntries<Catalog[Name], `${Prefix}${Name}.`>;
}[keyof Catalog & string];

type Placeholders<Message> = Message extends { other: infer Text }
  ? 'count' | Placeholders<Text>
  : Message extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholders<Rest>
    : never;

/** Maps each dotted key of the English catalog to the names of its `%{placeholders}`. */
type PlaceholdersByKey = {
  [Entry in MessageEntries<typeof en> as Entry['key']]: Placeholders<Entry['message']>;
};

export type MessageKey = keyof PlaceholdersByKey;

export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: [PlaceholdersByKey[Key]] extends [never]
    ? []
    : [Record<PlaceholdersByKey[Key], string | number>]
) => string;
