export const rentMessages = {
  fields: { positive: 'Enter an amount above zero', tooLarge: 'This amount is too large' },
};
