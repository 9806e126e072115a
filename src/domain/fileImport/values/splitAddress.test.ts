import { splitAddress } from './splitAddress';

test.each([
  [
    '1 Market St, Suite 4, San Francisco, CA 94105, USA',
    {
      street: '1 Market St, Suite 4',
      city: 'San Francisco',
      region: 'CA',
      postalCode: '94105',
      country: 'USA',
    },
  ],
  [
    '1 Main St\nAtlanta, Georgia 30303',
    { street: '1 Main St', city: 'Atlanta', region: 'Georgia', postalCode: '30303' },
  ],
  ['1 Market St, Oakland, CA', { street: '1 Market St', city: 'Oakland', region: 'CA' }],
  [
    'Lindenstraße 14, 10969 Berlin, DE',
    { street: 'Lindenstraße 14', postalCode: '10969', city: 'Berlin', country: 'DE' },
  ],
  [
    'Lindenstraße 14 10969 Berlin',
    { street: 'Lindenstraße 14', postalCode: '10969', city: 'Berlin' },
  ],
  ['Damrak 1, 1012 LG Amsterdam', { street: 'Damrak 1', postalCode: '1012 LG', city: 'Amsterdam' }],
  [
    'Via Roma 1, 20121 Milano (MI)',
    { street: 'Via Roma 1', postalCode: '20121', city: 'Milano', region: 'MI' },
  ],
  [
    '10 High Street, London SW1A 2AA',
    { street: '10 High Street', city: 'London', postalCode: 'SW1A 2AA' },
  ],
  ['Unit 2, 1200 Harbor Road', { street: 'Unit 2, 1200 Harbor Road' }],
  [
    '〒100-0005 東京都千代田区丸の内1-1',
    { postalCode: '100-0005', street: '東京都千代田区丸の内1-1' },
  ],
  ['Rua Augusta, 1500, São Paulo', { street: 'Rua Augusta, 1500', city: 'São Paulo' }],
  [
    'Rua 25 de Março, 1500, São Paulo - SP',
    { street: 'Rua 25 de Março, 1500', city: 'São Paulo', region: 'SP' },
  ],
  ['Av. Corrientes 1234, Buenos Aires', { street: 'Av. Corrientes 1234', city: 'Buenos Aires' }],
  ['Edifício Sol, Rua Augusta, 1500', { street: 'Edifício Sol, Rua Augusta, 1500' }],
  [
    'Rua Augusta, 1100-053 Lisboa',
    { street: 'Rua Augusta', postalCode: '1100-053', city: 'Lisboa' },
  ],
  ['Rathausplatz, 1010 Wien', { street: 'Rathausplatz', postalCode: '1010', city: 'Wien' }],
  ['12500 Ocean Avenue', { street: '12500 Ocean Avenue' }],
])('splits %j', (text, expectedParts) => {
  expect(splitAddress(text)).toEqual(expectedParts);
});
