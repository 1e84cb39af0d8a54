import { type Cell, fold } from './sheet';

export const importKinds = ['charges', 'roster'] as const;
export type ImportKind = (typeof importKinds)[number];

export const fieldsOf = {
  charges: ['unit', 'amount', 'dueDate', 'description', 'period', 'name', 'status', 'building', 'currency'],
  roster: [
    'unit',
    'floor',
    'name',
    'firstName',
    'lastName',
    'email',
    'startsOn',
    'leaseEndsOn',
    'movesOutOn',
    'rent',
    'status',
    'building',
  ],
} as const;
export const fields = [...new Set([...fieldsOf.charges, ...fieldsOf.roster])];
export type Field = (typeof fields)[number];
export const personFields = ['name', 'firstName', 'lastName', 'email'] as const;

function names(list: string): string[] {
  return list.split(',').map((name) => name.replace(/\s/g, ''));
}

const rentNames =
  names(`tenant rent, actual rent, lease rent, contract rent, current rent, monthly rent, rent amount,
  in place rent, rent due, rent, base rent, scheduled rent, rent charge, rent month, loyer, miete,
  alquiler, renta`);

/** The usual headings of each field, the likeliest first. */
const usualNames: Record<Field, string[]> = {
  unit: names(`unit, unit number, unit no, unit label, unit name, apt, apt number, apt no, apartment,
    apartment number, apartment no, bldg unit, unit apt, apt unit, flat, flat number, flat no, suite, unit id,
    unit code, room, door, appartement, logement, wohnung, unidad, apartamento, departamento`),
  amount: [
    ...names(`amount, amount due, charge amount, amt, amt due, amount charged, item amount, montant, betrag,
      importe, monto`),
    ...rentNames,
    ...names('scheduled charges, total due, total amount, total'),
  ],
  dueDate:
    names(`due date, date due, due, due on, due by, payment due, payment due date, rent due date, pay by,
    echeance, date d echeance, fallig, fallig am, falligkeit, vencimiento, fecha de vencimiento, date, charge date,
    fecha`),
  description: names(`description, charge description, charge type, charge name, charge code, charge,
    item description, item, memo, desc, details, type, category, libelle, beschreibung, concepto, descripcion`),
  period: names(`period, month, billing period, rent period, billing month, for month, periode, monat,
    periodo, mes`),
  name: names(`name, full name, resident name, tenant name, tenant, tenants, tenant s, resident, residents,
    leaseholder, occupant, household, customer, nom, locataire, mieter, nombre completo, nombre, inquilino,
    residente, hogar`),
  firstName: names(
    'first name, given name, forename, first, tenant first name, resident first name, prenom, vorname',
  ),
  lastName: names(
    'last name, surname, family name, last, tenant last name, resident last name, nachname, apellido, apellidos',
  ),
  email: names(`email, email address, tenant email, resident email, primary email, login email, emails, mail,
    contact email, personal email, courriel, correo, correo electronico`),
  floor: names('floor, floor number, floor no, level, storey, etage, piso'),
  startsOn:
    names(`move in, move in date, moved in, starts on, start date, start, lease start, lease start date,
    lease from, fecha de mudanza`),
  leaseEndsOn: names(`lease end, lease end date, lease ends, lease ends on, lease to, lease expiration,
    lease expiry, end date, end, fin del contrato`),
  movesOutOn: names(`move out, move out date, moved out, moved out on, vacate date, vacated,
    fecha de salida`),
  rent: rentNames,
  status: names(
    'status, unit status, lease status, unit lease status, tenant status, resident status, occupancy, active, estado',
  ),
  building: names('building, building name, property, property name, edificio'),
  currency: names('currency, currency code, ccy, moneda'),
};

const aside = /\([^()]*\)|\[[^[\]]*\]|\b(USD|EUR|GBP|CAD|AUD)\b/gi;
const changesMeaning =
  /\b(market|asking|paid|received|previous|prior|old|emergency|owner|guarantor|annual(ly)?|(year|quarter|week)(ly)?|cents|sq ?ft|sq|sf)\b/i;

/** "Amount (USD)" is "amount" and "E-mail" is "email", but "Rent (Market)" and "Rent (annual)" are not "rent". */
function headingKey(heading: Cell): string {
  const bare = String(heading)
    .normalize('NFKC')
    .replace(aside, (words) => (changesMeaning.test(words) ? words : ''));
  return fold(bare).replaceAll(' ', '');
}

/** The columns whose heading is the field's likeliest name among them. More than one is a tie. */
export function columnsNamed(field: Field, headings: Cell[]): number[] {
  const isPersonal = personFields.some((each) => each === field);
  // "Tenant 1" is "Tenant".
  const keys = headings.map(headingKey).map((key) => (isPersonal ? key.replace('1', '') : key));
  const best = usualNames[field].find((name) => keys.includes(name));
  return keys.flatMap((key, index) => (key === best ? [index] : []));
}

const everyName = new Set(Object.values(usualNames).flat());

export function isUsualHeading(cell: Cell): boolean {
  return everyName.has(headingKey(cell));
}

export function isRentHeading(heading: string): boolean {
  return rentNames.includes(headingKey(heading));
}

const notCharged =
  /\b(market|asking|dep|deposits?|balance|totals?|past due|arrears|paid|prepaid|prepayments?|owed|owing|sq ?ft|sq|sf|area|size|bd|ba|beds?|baths?|bedrooms?|bathrooms?|floor|id|no|number|code|zip|phone|mobile|year|term|count|days|date|lease|move|type|occupants)\b/;
const kinds =
  names(`parking, garage, pet, storage, water, sewer, trash, gas, electric, electricity, heat, heating,
  utility, utilities, internet, cable, laundry, amenity, insurance, late, admin, service, tax, vat, fee, fees`);
const besideKinds = names('rent, charge, charges, amount, monthly, and, usd, eur, gbp, cad, aud');

/**
 * Whether a column of numbers is a kind of charge, as in a file with one column for each. Any other word leaves it
 * unclear: "Parking discount", "Water reading" and "Storage #" are no charges.
 */
export function holdsCharges(heading: string): 'yes' | 'no' | 'unclear' {
  const text = fold(heading.replace('#', ' number '));
  if (notCharged.test(text)) return 'no';
  const words = text.split(' ').filter((word) => !besideKinds.includes(word));
  return words.length > 0 && words.every((word) => kinds.includes(word)) ? 'yes' : 'unclear';
}

export function isTotalHeading(heading: string): boolean {
  return /^total(due|amount|charges|rent)?$/.test(headingKey(heading));
}

export function isPaidHeading(heading: string): boolean {
  return /^(amount|date|total)?(paid|received|pagado)(amount|date|on)?$|^payments?$/.test(
    headingKey(heading),
  );
}
