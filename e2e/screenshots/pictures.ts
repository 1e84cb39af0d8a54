export interface Shot {
  /** A sample account that the sign-in screen offers. */
  account: string;
  device: 'phone' | 'desk';
  /** Under the account's residence, unless it starts with a slash. */
  path: string;
  /** The words of each row or button to press from there. */
  taps: RegExp[];
}

function shotsOf(account: string, device: Shot['device']): (path: string, ...taps: RegExp[]) => Shot {
  return (path, ...taps) => ({ account, device, path, taps });
}

const resident = shotsOf('4b', 'phone');
const newcomer = shotsOf('19a', 'phone');
const manager = shotsOf('manager', 'desk');
const clerk = shotsOf('desk', 'desk');
const admin = shotsOf('admin', 'desk');

/** The manual's pictures by file name. Each shows its shots side by side. */
export const pictures: Record<string, Shot[]> = {
  overview: [manager('today'), resident('home')],
  'resident-start': [newcomer('home'), newcomer('move-in'), resident('updates')],
  'resident-repairs': [resident('requests/new'), resident('requests'), resident('requests', /Kitchen/)],
  'resident-errands': [
    resident('rent'),
    resident('packages', /^UPS/),
    resident('amenities', /^Fitness studio$/),
  ],
  'resident-community': [
    resident('community'),
    resident('community', /drill I could borrow/),
    resident('office'),
  ],
  'staff-today': [manager('today')],
  'staff-repairs': [manager('maintenance', /^Kitchen/)],
  'staff-packages': [clerk('package-desk', /^4B$/)],
  'staff-updates': [manager('posts', /^Water off/)],
  'staff-unit': [manager('residents?search=4', /Maya Chen/)],
  'staff-rent': [manager('books?view=arrears', /^\d+[A-J]\b/)],
  'admin-building': [admin('/admin/buildings', /^Alder House/)],
};
