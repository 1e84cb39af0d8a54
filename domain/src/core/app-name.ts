// Written by `npm run brand -w app` from app.json.
export const appName = 'Resident';
