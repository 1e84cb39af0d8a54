import * as z from 'zod';
import { API, endpoint } from '../../core/endpoint';
import { clearable, done, email, id, line, paragraph, phone, says } from '../../core/fields';
import { page, pageQuery } from '../../core/page';
import { staffRoles } from '../../core/roles';
import { building } from './contract';
import { canonicalLocale, canonicalTimezone, isCurrency, mostUnitsAtOnce } from './rules';
import { floor, unitFields } from './turnover-contract';

const currency = line(1, 8).toUpperCase().refine(isCurrency, says('portfolio.admin.currencyFormat'));
const locale = line(1, 20)
  .overwrite((typed) => canonicalLocale(typed) ?? typed)
  .refine((tag) => canonicalLocale(tag) !== null, says('portfolio.admin.localeFormat'));

const buildingFields = z.object({
  name: line(1, 80),
  timezone: line(1, 64)
    .overwrite((typed) => canonicalTimezone(typed) ?? typed)
    .refine((zone) => canonicalTimezone(zone) !== null, says('portfolio.admin.timezoneFormat')),
  currency: currency.optional(),
  locale: locale.optional(),
  address: clearable(line(1, 200)),
  officeEmail: clearable(email),
  officePhone: clearable(phone),
  officeHours: clearable(paragraph(1, 300)),
  emergencyPhone: clearable(phone),
  hasAmenities: z.boolean().optional(),
});

const newBuilding = buildingFields.extend({
  currency: currency.default('USD'),
  locale: locale.default('en-US'),
  hasAmenities: z.boolean().default(true),
});

/** What the "Add units" form asks; `unitsOfPlan` turns it into the list that is sent. */
export const unitPlan = z
  .object({ firstFloor: floor, lastFloor: floor, doors: line(1, 200) })
  .refine((plan) => plan.lastFloor >= plan.firstFloor, {
    path: ['lastFloor'],
    ...says('portfolio.admin.floorOrder'),
  });

const staffMember = z.object({
  id,
  name: z.string(),
  email: z.string(),
  role: z.enum(staffRoles),
  isAdmin: z.boolean(),
});
export type StaffMember = z.infer<typeof staffMember>;

const buildingSummary = building.extend({ unitCount: z.int() });
const buildings = `${API}/admin/buildings` as const;
const admin = { access: 'admin', topics: ['buildings'] } as const;

export const adminApi = {
  listBuildings: endpoint({
    ...admin,
    summary: "The operator's buildings, by name",
    method: 'GET',
    path: buildings,
    query: pageQuery,
    output: page(buildingSummary),
  }),
  getBuilding: endpoint({
    ...admin,
    summary: 'A building with its staff',
    method: 'GET',
    path: `${buildings}/{buildingId}`,
    output: buildingSummary.extend({ staff: z.array(staffMember) }),
  }),
  createBuilding: endpoint({
    ...admin,
    summary: 'Add a building. Every admin becomes one of its managers.',
    method: 'POST',
    path: buildings,
    body: newBuilding,
    output: building,
    topics: ['buildings', 'me'],
  }),
  saveBuilding: endpoint({
    ...admin,
    summary: "Set a building's name, time zone and contacts. What is left out stays.",
    method: 'PUT',
    path: `${buildings}/{buildingId}`,
    body: buildingFields,
    output: building,
    topics: ['buildings', 'me'],
  }),
  archiveBuilding: endpoint({
    ...admin,
    summary: 'Close a building: every household moves out and its staff are removed. Its history stays.',
    method: 'POST',
    path: `${buildings}/{buildingId}/archive`,
    output: done,
    topics: ['buildings', 'me'],
  }),
  restoreBuilding: endpoint({
    ...admin,
    summary: 'Open an archived building again',
    method: 'POST',
    path: `${buildings}/{buildingId}/restore`,
    output: done,
    topics: ['buildings', 'me'],
  }),
  listAdmins: endpoint({
    ...admin,
    summary: "The operator's admins",
    method: 'GET',
    path: `${API}/admin/admins`,
    output: z.object({ items: z.array(staffMember.pick({ id: true, name: true, email: true })) }),
  }),
  addAdmin: endpoint({
    ...admin,
    summary: 'Make a person an admin, and tell them by email',
    method: 'POST',
    path: `${API}/admin/admins`,
    body: z.object({ email }),
    output: done,
  }),
  removeAdmin: endpoint({
    ...admin,
    summary: "End a person's role as admin and as manager of every building. The last admin stays.",
    method: 'DELETE',
    path: `${API}/admin/admins/{userId}`,
    output: done,
    topics: ['buildings', 'me'],
  }),
  addUnits: endpoint({
    ...admin,
    summary: 'Add units. Labels that the building already has are skipped and listed.',
    method: 'POST',
    path: `${buildings}/{buildingId}/units`,
    body: z.object({
      units: z.array(unitFields).min(1).max(mostUnitsAtOnce),
    }),
    output: z.object({ added: z.int(), skipped: z.array(z.string()) }),
    topics: ['buildings', 'units'],
  }),
  addStaff: endpoint({
    ...admin,
    summary: 'Give a person a staff role in a building, and tell them by email',
    method: 'POST',
    path: `${buildings}/{buildingId}/staff`,
    body: z.object({ email, role: z.enum(staffRoles) }),
    output: z.object({ id }),
  }),
  removeStaff: endpoint({
    ...admin,
    summary: 'Take a staff role away at once, freeing its open assignments',
    method: 'DELETE',
    path: `${buildings}/{buildingId}/staff/{staffId}`,
    output: done,
  }),
};
