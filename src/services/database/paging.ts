export interface Page {
  offset: number;
  limit: number;
}

export const PAGE_SIZE = 100;
export const FIRST_PAGE: Page = { offset: 0, limit: PAGE_SIZE };
