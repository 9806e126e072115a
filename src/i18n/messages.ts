import type { en } from './locales/en';

interface PluralMessage {
  one?: string;
  other: string;
}

type Translation<Source> = Source extends string
  ? string
  : Source extends Required<PluralMessage>
    ? PluralMessage
    : { [Name in keyof Source]: Translation<Source[Name]> };

/** The messages of one language. A missing or unknown key is a type error. */
export type Catalog = Translation<typeof en>;

type MessageEntries<Group, Prefix extends string = ''> = {
  [Name in keyof Group & string]: Group[Name] extends string | PluralMessage
    ? { key: `${Prefix}${Name}`; message: Group[Name] }
    : MessageEntries<Group[Name], `${Prefix}${Name}.`>;
}[keyof Group & string];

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
