import { parseCommand } from '@/domain/assistant/parseCommand';
import type { Language } from '@/domain/languages';
import { indexRecordsFile, type RecordsFile, serializeResult } from '../cli/assistantRecords';

/** Tuesday, January 12, 2027. */
const REFERENCE_TIME = new Date(2027, 0, 12, 9);

const STAGE_IDS = ['lead', 'qualified', 'proposal', 'negotiation', 'closing'];

/** The names of the five stages, then the name of the tag `key`. */
const LABELS: Record<Language, string> = {
  en: 'Lead,Qualified,Proposal,Negotiation,Closing,Key account',
  fr: 'Prospect,Qualifié,Proposition,Négociation,Conclusion,Grand compte',
  de: 'Lead,Qualifiziert,Angebot,Verhandlung,Abschluss,Großkunde',
  it: 'Lead,Qualificato,Proposta,Negoziazione,Chiusura,Cliente chiave',
  es: 'Prospecto,Calificado,Propuesta,Negociación,Cierre,Cuenta clave',
  nl: 'Lead,Gekwalificeerd,Offerte,Onderhandeling,Afronding,Grote klant',
  pt: 'Lead,Qualificado,Proposta,Negociação,Fechamento,Conta-chave',
  zh: '线索,已确认,方案,谈判,成交,重点客户',
  ko: '리드,적격,제안,협상,클로징,핵심 고객',
  ja: 'リード,有望,提案,交渉,クロージング,重要顧客',
};

const CONTACTS = [
  ['dana', 'Dana', 'Reyes', 'Acme Logistics'],
  ['anke', 'Anke', 'Baumann', 'Baumann Bau'],
  ['chloe', 'Chloé', 'Durand', 'Atelier Nord'],
  ['mark', 'Mark', 'Miller', 'Initech'],
  ['tomOkafor', 'Tom', 'Okafor', 'Spree Cargo'],
  ['tomVogel', 'Tom', 'Vogel', 'Vogel Optik'],
  ['wang', '伟', '王', '北京华星科技有限公司'],
  ['kim', '민준', '김', '한빛전자'],
  ['tanaka', '太郎', '田中', '株式会社山川商事'],
] as const;

const DEALS = [
  ['fleet', 'dana', 'Fleet tracking rollout'],
  ['scanners', 'anke', 'Warehouse scanners'],
  ['printers', 'anke', 'Label printers'],
  ['renewal', 'mark', 'Support renewal'],
  ['servers', 'wang', '服务器采购'],
  ['sensors', 'kim', '센서 공급'],
  ['inventory', 'tanaka', '在庫システム導入'],
] as const;

export function buildTestRecords(language: Language): Required<RecordsFile> {
  const labels = LABELS[language].split(',');
  return {
    contacts: CONTACTS.map(([id, firstName, lastName, company]) => ({
      id,
      firstName,
      lastName,
      company,
    })),
    deals: DEALS.map(([id, contactId, title]) => ({ id, contactId, title, stageId: 'qualified' })),
    stages: STAGE_IDS.map((id, order) => ({ id, name: labels[order] })),
    tags: [
      { id: 'vip', name: 'VIP' },
      { id: 'key', name: labels.at(-1) },
      { id: 'logistics', name: 'Logistics' },
    ],
  };
}

/** Returns what the command-line tool prints for `text`. */
export function parseTestCommand(
  text: string,
  language: Language = 'en',
  records: RecordsFile = buildTestRecords(language),
  referenceTime = REFERENCE_TIME,
): Record<string, unknown> {
  const index = indexRecordsFile(records);
  const context = { index, language, referenceTime, currency: 'EUR', userId: 'me' };
  return serializeResult(parseCommand(text, context), index);
}
