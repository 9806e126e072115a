import type { Catalog } from '../../messages';

export const duplicates: Catalog['duplicates'] = {
  title: 'Duplicaten',
  rowTitle: 'Duplicaten zoeken',
  rowSubtitle: 'Dubbele contacten bekijken en samenvoegen',
  count: { one: '%{count} mogelijk duplicaat', other: '%{count} mogelijke duplicaten' },
  emptyTitle: 'Geen duplicaten gevonden',
  emptyMessage: 'Contacten worden vergeleken op e-mail, telefoonnummer, naam, bedrijf en adres.',
  reasons: {
    email: 'Zelfde e-mail',
    phone: 'Zelfde telefoonnummer',
    company: 'Zelfde naam en bedrijf',
    address: 'Zelfde naam en adres',
    name: 'Zelfde naam',
  },
  review: 'Bekijken',
  dismiss: 'Beide houden',
  dismissed: 'Beide contacten bewaard',
  merge: {
    title: 'Contacten samenvoegen',
    conflict: 'Deze gegevens verschillen. Kies welke je wilt houden.',
    name: 'Naam',
    result: 'Na het samenvoegen',
    records: 'De deals, activiteiten, tags en routestops van beide contacten blijven bewaard.',
    teammateRoutes: {
      one: '%{count} route van een collega verliest deze stop, omdat je alleen je eigen routes kunt wijzigen.',
      other:
        '%{count} routes van collega’s verliezen deze stop, omdat je alleen je eigen routes kunt wijzigen.',
    },
    confirm: 'Samenvoegen',
    done: 'Contacten samengevoegd',
    notFound: 'Een van deze contacten is verwijderd',
  },
};
