import * as z from 'zod';
import { normaliseCode } from '../../core/codes';
import { API, endpoint } from '../../core/endpoint';
import { clearable, done, email, id, line, phone, says } from '../../core/fields';
import { roles } from '../../core/roles';
import { languages } from '../../core/text';
import { building } from '../portfolio/contract';
import { codeDigits } from './rules';

const code = z
  .string()
  .overwrite(normaliseCode)
  .regex(new RegExp(`^(\\d{${codeDigits.usual}}|\\d{${codeDigits.long}})$`), says('accounts.codeFormat'));

const tokens = z.object({
  accessToken: z.string(),
  /** Absent for a browser, which gets an HttpOnly cookie instead. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof tokens>;

const membership = z.object({
  id,
  role: z.enum(roles),
  status: z.enum(['active', 'former']),
  building,
  unit: z.object({ id, label: z.string() }).nullable(),
  /** Whether the building has an amenity that is open for booking. */
  hasActiveAmenity: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

/** Null follows the device. */
const chosenLanguage = z.enum(languages).nullable();

const me = z.object({
  id,
  email: z.string(),
  /** Empty until the first sign-in has asked for it. */
  name: z.string(),
  phone: z.string().nullable(),
  phoneVisible: z.boolean(),
  language: chosenLanguage,
  isAdmin: z.boolean(),
  memberships: z.array(membership),
});
export type Me = z.infer<typeof me>;

export const accountsApi = {
  signInOptions: endpoint({
    summary: 'What the sign-in screen offers. Only the demo has sample accounts.',
    method: 'GET',
    path: `${API}/auth/options`,
    access: 'public',
    output: z.object({ sampleAccounts: z.array(z.object({ email: z.string(), label: z.string() })) }),
  }),
  requestCode: endpoint({
    summary: 'Email a sign-in code. The answer is the same whether or not the address has an account.',
    method: 'POST',
    path: `${API}/auth/code`,
    access: 'public',
    body: z.object({ email }),
    output: done,
  }),
  signIn: endpoint({
    summary: 'Exchange an emailed code for tokens',
    method: 'POST',
    path: `${API}/auth/session`,
    access: 'public',
    body: z.object({ email, code }),
    output: tokens,
  }),
  refresh: endpoint({
    summary: 'Exchange the refresh token, or the cookie, for new tokens',
    method: 'POST',
    path: `${API}/auth/refresh`,
    access: 'public',
    body: z.object({ refreshToken: line(0, 200).optional() }),
    output: tokens,
  }),
  signOut: endpoint({
    summary: 'End this sign-in, or every sign-in of this person',
    method: 'POST',
    path: `${API}/auth/sign-out`,
    access: 'user',
    body: z.object({ everywhere: z.boolean().default(false) }),
    output: done,
  }),
  me: endpoint({
    summary: 'The signed-in person and their memberships',
    method: 'GET',
    path: `${API}/me`,
    access: 'user',
    output: me,
    topics: ['me'],
  }),
  saveProfile: endpoint({
    summary: 'Set name, phone number and whether neighbours see the number. What is left out stays.',
    method: 'PUT',
    path: `${API}/me/profile`,
    access: 'user',
    body: z.object({ name: line(1, 80), phone: clearable(phone), phoneVisible: z.boolean().optional() }),
    output: done,
    topics: ['me'],
  }),
  chooseLanguage: endpoint({
    summary: 'Choose the language of the app, mail and pushes. With null, `Accept-Language` decides.',
    method: 'PUT',
    path: `${API}/me/language`,
    access: 'user',
    body: z.object({ language: chosenLanguage }),
    output: done,
    topics: ['me'],
  }),
  requestEmailChange: endpoint({
    summary: 'Email a code to the address that one wants to change to',
    method: 'POST',
    path: `${API}/me/email/code`,
    access: 'user',
    body: z.object({ email }),
    output: done,
  }),
  changeEmail: endpoint({
    summary: 'Change to the address that got this code. The old address is told.',
    method: 'POST',
    path: `${API}/me/email`,
    access: 'user',
    body: z.object({ email, code }),
    output: done,
    topics: ['me'],
  }),
  downloadData: endpoint({
    summary: "One's own data from every feature, as a JSON file",
    method: 'GET',
    path: `${API}/me/data`,
    access: 'user',
    output: 'file',
  }),
  requestDeletion: endpoint({
    summary:
      'Email a code that deletes an account. The answer is the same whether or not the address has one.',
    method: 'POST',
    path: `${API}/auth/deletion/code`,
    access: 'public',
    body: z.object({ email }),
    output: done,
  }),
  deleteAccount: endpoint({
    summary: "Delete the account whose address got this code. The operator's records stay.",
    method: 'POST',
    path: `${API}/auth/deletion`,
    access: 'public',
    body: z.object({ email, code }),
    output: done,
  }),
};
