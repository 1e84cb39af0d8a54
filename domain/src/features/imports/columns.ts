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

function names(list: string): string[] {
  return list.split(',').map((name) => name.replace(/\s/g, ''));
}

const rentNames = names(`actual rent, lease rent, contract rent, current rent, monthly rent, rent amount,
  rent due, rent, base rent, tenant rent, scheduled rent, rent charge, rent month, loyer, miete, alquiler, renta`);

/** The usual headings of each field, the likeliest first. */
const usualNames: Record<Field, string[]> = {
  unit: names(`unit, unit number, unit no, unit label, unit name, apt, apt number, apt no, apartment,
    apartment number, apartment no, bldg unit, unit apt, apt unit, flat, flat number, flat no, suite, unit id,
    unit code, room, door, appartement, logement, wohnung, unidad, apartamento`),
  amount: [
    ...names(`amount, amount due, charge amount, amt, amt due, amount charged, montant, betrag, importe`),
    ...rentNames,
    ...names('total due, total amount, total, price'),
  ],
  dueDate: names(`due date, date due, due, due on, due by, payment due, payment due date, rent due date, date,
    charge date, echeance, date d echeance, fallig, falligkeit, vencimiento`),
  description:
    names(`description, charge description, charge type, charge name, charge code, charge, item, memo,
    desc, details, type, category, libelle, beschreibung, concepto, descripcion`),
  period: names('period, month, billing period, rent period, billing month, for month, periode, monat, mes'),
  name: names(`name, full name, resident name, tenant name, tenant, tenants, tenant s, resident, residents,
    leaseholder, occupant, nom, locataire, mieter, nombre, inquilino`),
  firstName: names(
    'first name, given name, forename, first, tenant first name, resident first name, prenom, vorname',
  ),
  lastName: names(
    'last name, surname, family name, last, tenant last name, resident last name, nachname, apellido',
  ),
  email: names(`email, email address, tenant email, resident email, primary email, login email, emails, mail,
    courriel, correo`),
  floor: names('floor, floor number, floor no, level, storey, etage, piso'),
  startsOn:
    names(`move in, move in date, moved in, starts on, start date, start, lease start, lease start date,
    lease from`),
  leaseEndsOn: names(`lease end, lease end date, lease ends, lease ends on, lease to, lease expiration,
    lease expiry, end date, end`),
  movesOutOn: names('move out, move out date, moved out, moved out on, vacate date, vacated'),
  rent: rentNames,
  status: names('status, unit status, lease status, unit lease status, occupancy'),
  building: names('building, building name, property, property name'),
  currency: names('currency, currency code, ccy'),
};

/** "Amount (USD)" is "amount", and "E-mail" is "email". */
function headingKey(heading: Cell): string {
  const bare = String(heading)
    .normalize('NFKC')
    .replace(/\([^()]*\)|\[[^[\]]*\]|\b(USD|EUR|GBP|CAD|AUD)\b/gi, '');
  return fold(bare).replaceAll(' ', '');
}

/** The columns whose heading is the field's likeliest name among them. More than one is a tie. */
export function columnsNamed(field: Field, headings: Cell[]): number[] {
  const keys = headings.map(headingKey);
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
  /\b(market|asking|deposits?|balance|totals?|past due|arrears|paid|prepaid|owed|owing|sq ?ft|sq|sf|area|size|bd|ba|beds?|baths?|bedrooms?|bathrooms?|floor|id|no|number|code|zip|phone|mobile|year|term|count|days|date|lease|move|type|occupants)\b/;
const charged =
  /\b(parking|garage|pets?|storage|water|sewer|trash|gas|electric|electricity|heat|heating|utility|utilities|internet|cable|laundry|amenity|insurance|fees?)\b/;

/** Whether a column of numbers is a kind of charge, as in a file with one column for each. */
export function holdsCharges(heading: string): 'yes' | 'no' | 'unclear' {
  const words = fold(heading);
  if (notCharged.test(words)) return 'no';
  return charged.test(words) && !/\b(spaces?|spots?|stalls?|lockers?|units?|pets)\b/.test(words)
    ? 'yes'
    : 'unclear';
}
