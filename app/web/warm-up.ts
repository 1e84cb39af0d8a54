// A page's first date loads the browser's time zones, which is slow. This runs while the app is being fetched.
new Intl.DateTimeFormat('en-US', { timeZone: 'America/New_York' }).format();
