import * as z from 'zod';
import { demoSettings, serveSettings } from '../core/config';

function defaultOf(schema: z.ZodType): string {
  const { success, data } = schema.safeParse(undefined);
  if (!success) return 'Required';
  if (data === undefined) return '';
  const declared = z.toJSONSchema(schema, { io: 'input' }).default as string | undefined;
  return `\`${declared ?? JSON.stringify(data)}\``;
}

/** docs/settings.md, from the definition that checks the settings. */
export function settingsPage(): string {
  const rows = Object.entries<z.ZodType>(serveSettings.shape).map(
    ([name, schema]) => `| \`${name}\` | ${defaultOf(schema)} | ${schema.description ?? ''} |`,
  );
  const ofDemo = Object.keys(demoSettings.shape).map((name) => `\`${name}\``);
  return `# Settings

Settings are environment variables. A blank one counts as not set, and all problems are reported together at
start. \`resident settings\` prints this page.

The demo reads only ${ofDemo.join(', ')}, and requires none.

| Setting | Default | Meaning |
| - | - | - |
${rows.join('\n')}
`;
}
