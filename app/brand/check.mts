import * as z from 'zod';
import { palettes } from '../src/ui/palettes';

const colour = z.string().regex(/^#[\dA-F]{6}$/i, 'must be a colour like #0F5F4C');

function isServer(value: string): boolean {
  return /^(https:\/\/[\w.-]+|http:\/\/(localhost|[\d.]+)(:\d+)?)$/.test(value);
}

const appSettings = z.object({
  displayName: z.string().regex(/^[^$/\\"]{1,30}$/, 'must be at most 30 characters, with no $, /, \\ or "'),
  bundleId: z.string().regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, 'must be like com.example.resident'),
  appleTeamId: z.string().regex(/^([A-Z\d]{10})?$/, 'must be the ten characters that Apple gave your team'),
  version: z.string().regex(/^\d+\.\d+\.\d+$/, 'must be like 1.0.0'),
  build: z.int().positive(),
  serverUrl: z.string().refine(isServer, 'must be like https://residents.example.com, with no port or path'),
  accent: z.object({ light: colour, lightSoft: colour, dark: colour, darkSoft: colour }),
});

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(one: string, other: string): number {
  const levels = [luminance(one), luminance(other)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

/** What is wrong with app.json, an accent that text could not be read in included. */
export function problemsOf(given: unknown): string[] {
  const { data, error } = appSettings.safeParse(given);
  if (error) return error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  return (['light', 'dark'] as const).flatMap((scheme) => {
    const { background, surface, onAccent } = palettes[scheme];
    return [background, surface, onAccent, data.accent[`${scheme}Soft`]]
      .filter((ground) => contrast(data.accent[scheme], ground) < 4.5)
      .map((ground) => `accent.${scheme} is too close to ${ground} for text to be read`);
  });
}
