import type { ContactName } from '../../contacts/contact';
import { formatPersonName } from '../../contacts/names';

const FAMILY_NAME_PARTICLE =
  /^(van|von|vom|zu|de|del|della|der|den|di|da|dos|das|du|la|le|ten|ter)$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|md|phd|dds|esq|inc|llc|ltd)\.?$/i;

export function splitFullName(fullName: string): Omit<ContactName, 'company'> {
  const [beforeComma = '', afterComma, ...otherSegments] = fullName.split(/, */);
  if (afterComma && otherSegments.length === 0 && !NAME_SUFFIX.test(afterComma)) {
    return { firstName: afterComma, lastName: beforeComma.trim() };
  }

  const words = fullName.split(/\s+/);
  const [firstWord = '', ...otherWords] = words;
  const familyNameFirst = { firstName: otherWords.join(''), lastName: firstWord };
  // This holds for a single word, and for the scripts that put the family name first.
  if (formatPersonName(familyNameFirst) === words.join('')) {
    return familyNameFirst;
  }

  const particleIndex = words.findIndex(
    (word, index) => index > 0 && FAMILY_NAME_PARTICLE.test(word),
  );
  const lastWordIndex = words.findLastIndex((word) => !NAME_SUFFIX.test(word));
  const lastNameIndex = particleIndex > 0 ? particleIndex : lastWordIndex;
  return {
    firstName: words.slice(0, lastNameIndex).join(' '),
    lastName: words.slice(lastNameIndex).join(' '),
  };
}
