export { announcePerson } from './access-changes';
export { customsOf } from './buildings';
export { addHomes } from './add-homes';
export { announceBuildings, lockPortfolio, seatAdmins } from './admins';
export { findPeople, findUnits, homeFigures, householdContacts, movesOn } from './directory';
export { findPlace, heldHome, holdTenancy, type Home, placeToday } from './places';
export { listUnits } from './queries';
export { type Handover, refuseEnded } from './tenancies';
