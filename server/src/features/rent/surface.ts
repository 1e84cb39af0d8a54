export { guardCurrency } from './charges';
export { addCharges, billedFrom, billedIn, startSchedules, voidImported } from './importing';
export { rentAfter } from './lifecycle';
export { rentCard } from './queries';
export { balanceOfTenancy, collectedByPeriod, collectionOf } from './reports';
