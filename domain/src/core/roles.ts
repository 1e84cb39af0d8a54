export const staffRoles = ['manager', 'desk', 'maintenance'] as const;
export const roles = ['resident', ...staffRoles] as const;

export type StaffRole = (typeof staffRoles)[number];
export type Role = (typeof roles)[number];

/** What a membership counts as now. A resident whose household moved out is `former`. */
export type Standing = Role | 'former';

/** Who may do what. Endpoints, live hints and the app's menus all read this table. */
const permissions = {
  'live.listen': [...roles, 'former'],
  'notifications.read': [...roles, 'former'],
  'files.use': roles,
  'home.read': ['resident'],

  'console.use': staffRoles,
  'audit.read': ['manager'],

  'units.find': staffRoles,
  'directory.read': ['manager', 'desk'],
  'tenancies.manage': ['manager'],
  'documents.read': roles,
  'documents.manage': ['manager'],

  'requests.read': ['resident', 'manager', 'maintenance'],
  'requests.create': roles,
  'requests.own': ['resident'],
  'requests.work': ['manager', 'maintenance'],

  'posts.read': roles,
  'posts.receive': ['resident'],
  'posts.write': ['manager'],

  'moveIn.read': ['resident', 'manager'],
  'moveIn.own': ['resident'],
  'moveIn.manage': ['manager'],

  'packages.read': ['resident', 'manager', 'desk'],
  'packages.own': ['resident'],
  'packages.work': ['manager', 'desk'],

  'amenities.use': ['resident', 'manager', 'desk'],
  'amenities.manage': ['manager'],
  'bookings.work': ['manager', 'desk'],

  'rent.read': ['resident', 'former', 'manager'],
  'rent.pay': ['resident', 'former'],
  'rent.manage': ['manager'],

  'community.use': ['resident', 'manager'],
  'community.dm': ['resident'],
  'community.moderate': ['manager'],
  'office.write': ['resident', 'manager'],
  'office.answer': ['manager'],
} satisfies Record<string, readonly Standing[]>;

export type Permission = keyof typeof permissions;

export function holdersOf(permission: Permission): readonly Standing[] {
  return permissions[permission];
}

export function can(standing: Standing, permission: Permission): boolean {
  return holdersOf(permission).includes(standing);
}

export function isStaff(standing: Standing): standing is StaffRole {
  return standing !== 'resident' && standing !== 'former';
}

export function standingOf(membership: { role: Role; status: string }): Standing {
  return membership.status === 'former' ? 'former' : membership.role;
}
