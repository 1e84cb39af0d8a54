import { codeDigits } from '@resident/domain/features/accounts/rules';
import * as z from 'zod';
import { setting } from './setting';

const fingerprint = /^([\dA-F]{2}:){31}[\dA-F]{2}$/;
const listOf = (value: string): string[] => value.split(',').map((each) => each.trim().toUpperCase());

export const phoneSettings = z.object({
  IOS_APP_ID: setting('your team id and bundle id, like A1B2C3D4E5.com.example.resident', (value) =>
    /^[A-Z\d]{10}\.[\w.-]+$/.test(value),
  )
    .optional()
    .describe('Lets links open the iOS app: your Apple team id, a dot and the bundle id'),
  IOS_STORE_URL: setting('like https://apps.apple.com/app/id123456789', (value) =>
    /^https:\/\/apps\.apple\.com\/\S+$/.test(value),
  )
    .optional()
    .describe("The app's page in the App Store, to which an old build is sent"),
  ANDROID_APP_ID: setting('the bundle id, like com.example.resident', (value) => /^\w+(\.\w+)+$/.test(value))
    .optional()
    .describe('Lets links open the Android app: its bundle id'),
  ANDROID_CERT_SHA256: setting('SHA-256 fingerprints like 14:6D:E9:…, separated by commas', (value) =>
    listOf(value).every((each) => fingerprint.test(each)),
  )
    .transform(listOf)
    .optional()
    .describe("The fingerprints of its signing certificates, Google Play's own among them, with commas"),
  MIN_PHONE_BUILD: setting('a whole number', (value) => /^\d{1,10}$/.test(value))
    .transform(Number)
    .optional()
    .describe('A phone app whose `build` is lower asks to be updated, and does nothing else'),
  REVIEWER_CODE: setting(
    `${codeDigits.long} random digits`,
    (value) => /^\d+$/.test(value) && value.length === codeDigits.long,
  )
    .optional()
    .describe(
      `Turns on the [reviewer's sign-in](phone-apps.md#the-reviewers-sign-in): ${codeDigits.long} random digits`,
    ),
});

export type PhoneSettings = z.output<typeof phoneSettings>;
