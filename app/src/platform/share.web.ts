/** Copies, which every browser can do; many have no share sheet. */
export async function shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}
