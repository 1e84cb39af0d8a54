import type { Translate } from '@resident/domain/core/text';

class Markup {
  constructor(readonly text: string) {}
}

type Part = string | Markup | Markup[];

function written(part: Part): string {
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return Array.isArray(part) ? part.map(written).join('') : part.text;
}

/** Text put into this template stays text. */
export function html(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: fixed }, ...parts.map(written)));
}

const style = new Markup(`<style>
  body { font: 16px/1.5 system-ui, sans-serif; color: #17201d; background: #fff; margin: 0 }
  main { max-width: 30rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  h1 { margin: 0 } p { color: #5a6560 } a { color: #0f5f4c }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: .6rem 0; border-top: 1px solid #e3e2db; vertical-align: top }
  th { text-align: start; font-weight: 400; color: #5a6560 } td { text-align: end }
  button { display: block; width: 100%; min-height: 48px; margin: .6rem 0; font: inherit; font-weight: 600;
    color: inherit; background: none; border: 1px solid #7f8984; border-radius: 12px; cursor: pointer }
  button:first-child { color: #fff; background: #0f5f4c; border-color: #0f5f4c }
  @media screen and (prefers-color-scheme: dark) {
    body { color: #eef2f0; background: #101513 } p, th { color: #a3aea9 } a { color: #6fd0b2 }
    th, td { border-color: #2b3330 }
  }
</style>`);

/** A plain page that stands apart from the app, and runs no script. */
export function htmlPage({ language }: Translate, title: string, content: Markup): string {
  return html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta http-equiv="content-security-policy" content="default-src 'none'; style-src 'unsafe-inline'" />
      <title>${title}</title>
      ${style}
      <main>${content}</main>
    </html>`.text;
}
