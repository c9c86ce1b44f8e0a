export const roles = ['owner', 'manager', 'warehouse', 'sales'] as const;
export type Role = (typeof roles)[number];

/** What a company can turn on and off, with its heading. Home and Settings are always on. */
export const sectionGroups = {
  stock: 'warehouse',
  donors: 'warehouse',
  intake: 'warehouse',
  documents: 'warehouse',
  stocktake: 'warehouse',
  deals: 'sales',
  customers: 'sales',
  deliveries: 'sales',
  storefront: 'sales',
  cash: 'money',
  analytics: 'money',
  chats: 'team',
  tasks: 'team',
  time: 'team',
} as const;
export type Section = keyof typeof sectionGroups;
export const sections = Object.keys(sectionGroups) as Section[];

interface Grant {
  /** Owners and managers have every right; these roles have it too. */
  staff: readonly Role[];
  section?: Section;
}

const grants = {
  member: { staff: ['warehouse', 'sales'] },
  'company.manage': { staff: [] },
  'costs.read': { staff: [] },
  'money.undo': { staff: [] },
  'stock.read': { staff: ['warehouse', 'sales'], section: 'stock' },
  'stock.edit': { staff: ['warehouse'], section: 'stock' },
  'stock.manage': { staff: [], section: 'stock' },
  'donors.read': { staff: ['warehouse', 'sales'], section: 'donors' },
  'donors.edit': { staff: ['warehouse'], section: 'donors' },
  'payback.read': { staff: [], section: 'donors' },
  'documents.work': { staff: ['warehouse', 'sales'], section: 'documents' },
  'documents.stock': { staff: ['warehouse'], section: 'documents' },
  'documents.manage': { staff: [], section: 'documents' },
  'intake.work': { staff: ['warehouse'], section: 'intake' },
  'intake.manage': { staff: [], section: 'intake' },
  'stocktake.work': { staff: ['warehouse'], section: 'stocktake' },
  'deals.work': { staff: ['sales'], section: 'deals' },
  'customers.work': { staff: ['sales'], section: 'customers' },
  'channels.manage': { staff: [], section: 'customers' },
  'deliveries.work': { staff: ['sales'], section: 'deliveries' },
  'storefront.work': { staff: ['sales'], section: 'storefront' },
  'cash.manage': { staff: [], section: 'cash' },
  'analytics.read': { staff: [], section: 'analytics' },
  'chats.work': { staff: ['warehouse', 'sales'], section: 'chats' },
  'tasks.work': { staff: ['warehouse', 'sales'], section: 'tasks' },
  'time.own': { staff: ['warehouse', 'sales'], section: 'time' },
  'time.manage': { staff: [], section: 'time' },
} satisfies Record<string, Grant>;

export type Right = keyof typeof grants;

export interface Standing {
  role: Role;
  enabledSections: readonly Section[];
}

export function sectionOf(right: Right): Section | undefined {
  const grant: Grant = grants[right];
  return grant.section;
}

export function whyDenied({ role, enabledSections }: Standing, right: Right) {
  const { staff, section }: Grant = grants[right];
  if (role !== 'owner' && role !== 'manager' && !staff.includes(role)) {
    return 'forbidden';
  }
  if (section && !enabledSections.includes(section)) return 'section_disabled';
  return undefined;
}

export const can = (standing: Standing, right: Right) =>
  !whyDenied(standing, right);

/** Fields of these names are cut from all that a member without the right is sent. */
const guardedFields: Record<string, Right> = {
  cost: 'costs.read',
  purchaseCost: 'costs.read',
  refundAmount: 'deals.work',
};

export function hiddenFields(standing: Standing): string[] {
  return Object.entries(guardedFields)
    .filter(([, right]) => !can(standing, right))
    .map(([field]) => field);
}

/** The one way out of a server: replies, refusals, sockets and the change feed. */
export function serializeFor(standing: Standing, value: unknown): string {
  const hidden = hiddenFields(standing);
  return hidden.length === 0
    ? JSON.stringify(value)
    : JSON.stringify(value, (field, inner: unknown) =>
        hidden.includes(field) ? undefined : inner,
      );
}
