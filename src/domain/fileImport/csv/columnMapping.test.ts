import { detectRecordType, mapHeaders } from './columnMapping';

function mapHeaderLine(line: string) {
  const headers = line.split(',');
  return mapHeaders(headers, detectRecordType(headers));
}

test.each([
  [
    'Google',
    'First Name,Last Name,Organization Name,E-mail 1 - Value,Phone 2 - Value,Address 1 - Street,Address 1 - City,Address 1 - Postal Code,Address 1 - Country',
  ],
  [
    'older Google',
    'Given Name,Family Name,Organization 1 - Name,E-mail 2 - Value,Phone 1 - Value,Address 2 - Street,Address 2 - City,Address 2 - Postal Code,Address 2 - Country',
  ],
  [
    'Outlook',
    'First Name,Last Name,Company,E-mail 2 Address,Company Main Phone,Business Street,Business City,Business Postal Code,Business Country/Region',
  ],
  [
    'HubSpot',
    'First Name,Last Name,Associated Company,Email,Mobile Phone Number,Street Address,City,Postal Code,Country/Region',
  ],
  [
    'Pipedrive',
    'Person - First name,Person - Last name,Person - Organization,Person - Email - Work,Person - Phone - Mobile,Person - Street/road name of Postal address,Organization - Address - City/town/village/locality of Address,Organization - ZIP/Postal code of Address,Country of Postal address',
  ],
  [
    'Salesforce',
    'FIRSTNAME,LASTNAME,Account Name,Email,MobilePhone,Mailing Street,MAILINGCITY,Mailing Zip/Postal Code,Mailing Country',
  ],
  ['French', 'Prénom,Nom,Société,Courriel,Téléphone,Rue,Ville,Code postal,Pays'],
  ['German', 'Vorname,Name,Firma,E-Mail-Adresse,Telefon geschäftlich,Strasse,Ort,PLZ,Land'],
  ['Italian', 'Nome,Cognome,Azienda,Email,Cellulare,Via,Città,CAP,Paese'],
  [
    'Spanish',
    'Nombre,Apellidos,Empresa,Correo electrónico,Teléfono,Calle,Ciudad,Código postal,País',
  ],
  ['Dutch', 'Voornaam,Achternaam,Bedrijf,E-mailadres,Telefoon,Straat,Plaats,Postcode,Land'],
  ['Portuguese', 'Nome,Sobrenome,Empresa,E-mail,Telefone,Rua,Cidade,CEP,País'],
  ['Chinese', '名,姓,公司,邮箱,电话,街道,城市,邮编,国家'],
  ['Korean', '이름,성,회사,이메일,전화번호,도로명,도시,우편번호,국가'],
  ['Japanese', '名,姓,会社名,メールアドレス,電話番号,番地,市区町村,郵便番号,国'],
])('maps %s contact headers', (_source, line) => {
  expect(mapHeaderLine(line)).toEqual([
    'firstName',
    'lastName',
    'company',
    'email',
    'phone',
    'street',
    'city',
    'postalCode',
    'country',
  ]);
});

test.each([
  ['HubSpot', 'Deal Name,Amount,Deal Stage,Close Date,Associated Contact'],
  [
    'Pipedrive',
    'Deal - Title,Deal - Value,Deal - Stage,Deal - Expected close date,Deal - Contact person',
  ],
  ['Salesforce', 'NAME,AMOUNT,STAGENAME,CLOSEDATE,Primary Contact'],
  ['English', 'Title,Value,Status,Expected close,Name'],
  ['French', 'Titre,Montant,Étape,Date de clôture,Contact'],
  ['German', 'Titel,Wert,Phase,Abschlussdatum,Kontakt'],
  ['Italian', 'Titolo,Valore,Fase,Data di chiusura,Contatto'],
  ['Spanish', 'Título,Importe,Etapa,Fecha de cierre,Contacto'],
  ['Dutch', 'Titel,Bedrag,Fase,Sluitingsdatum,Contactpersoon'],
  ['Portuguese', 'Negócio,Valor,Etapa,Data de fechamento,Contato'],
  ['Chinese', '商机名称,金额,阶段,预计成交日期,联系人'],
  ['Korean', '거래명,금액,단계,예상 마감일,담당자'],
  ['Japanese', '商談名,金額,フェーズ,完了予定日,担当者'],
])('maps %s deal headers', (_source, line) => {
  expect(mapHeaderLine(line)).toEqual(['title', 'value', 'stage', 'expectedClose', 'fullName']);
});

test.each([
  'Address 1 - Label',
  'E-mail 1 - Label',
  'E-mail Display Name',
  'Business Fax',
  "Assistant's Phone",
  'Contact owner',
  'Company Domain Name',
  'Organization Title',
  'constructor',
])('ignores the column %s', (header) => {
  expect(mapHeaderLine(header)).toEqual([null]);
});

test('takes a job title and a status for columns of a contact file', () => {
  expect(detectRecordType(['Name', 'Title', 'Status', 'Email'])).toBe('contact');
});
