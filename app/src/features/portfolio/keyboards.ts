/** For typing someone else's address, where the device must not offer its owner's. */
export const othersEmail = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
