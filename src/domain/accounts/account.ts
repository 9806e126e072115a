export interface Account {
  id: string;
  email: string;
  name: string;
  /** The language of the mail that the server sends to this account. */
  language: string;
}
