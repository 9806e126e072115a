import { sortBy } from 'es-toolkit';
import type { ContactDetails } from '../contacts/contact';
import { formatContactName } from '../contacts/names';
import { buildSearchText, parseSearchQuery } from '../contacts/search';
import { normalizeText } from '../text';
import type { DeviceContact } from './deviceContact';
import { toContactDetails } from './deviceDetails';
import { type DeviceLink, isLinkValid, LINKED_FIELDS, type LinkedField } from './deviceLink';

export interface ImportCandidate {
  deviceContactId: string;
  details: ContactDetails;
  searchText: string;
}

export type LinksByDeviceContactId = ReadonlyMap<string, DeviceLink>;

/** Returns the contacts that have a name or a company, sorted by it. */
export function listImportCandidates(deviceContacts: DeviceContact[]): ImportCandidate[] {
  const candidates = deviceContacts.map((deviceContact) => {
    const details = toContactDetails(deviceContact);
    return {
      deviceContactId: deviceContact.id,
      details,
      searchText: buildSearchText(details),
      sortKey: normalizeText(formatContactName(details)),
    };
  });
  return sortBy(candidates, ['sortKey']).filter(({ sortKey }) => sortKey !== '');
}

export function searchCandidates(candidates: ImportCandidate[], query: string): ImportCandidate[] {
  const termLists = parseSearchQuery(query);
  if (termLists.length === 0) {
    return candidates;
  }
  return candidates.filter(({ searchText }) =>
    termLists.some((terms) => terms.every((term) => searchText.includes(term))),
  );
}

/** Returns the link of a candidate that is already imported. */
export function findCandidateLink(
  { deviceContactId, details }: ImportCandidate,
  links: LinksByDeviceContactId,
): DeviceLink | null {
  const link = links.get(deviceContactId);
  return link && isLinkValid(link, details) ? link : null;
}

/** All fields, except those for which the device is already the master of every candidate. */
export function getDefaultMasterFields(
  candidates: ImportCandidate[],
  links: LinksByDeviceContactId,
): LinkedField[] {
  return LINKED_FIELDS.filter((field) =>
    candidates.some(
      (candidate) => findCandidateLink(candidate, links)?.appMasterFields.includes(field) ?? true,
    ),
  );
}
