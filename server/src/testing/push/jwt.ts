import { type KeyObject, verify } from 'node:crypto';

type Claims = Record<string, string | number | undefined>;

/** A token's header and claims together, if `key` signed it. It shares no code with the signer. */
export function verifiedClaims(token: string, key: KeyObject): Claims | undefined {
  const [header = '', claims = '', signature = ''] = token.split('.');
  const signed = Buffer.from(`${header}.${claims}`);
  if (!verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url')))
    return;
  const read = (part: string): Claims => JSON.parse(Buffer.from(part, 'base64url').toString()) as Claims;
  return { ...read(header), ...read(claims) };
}
