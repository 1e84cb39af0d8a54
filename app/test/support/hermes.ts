// Node has parts of Intl that a phone's engine lacks. Without them, code that needs one fails here too.
const missing = ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'];
for (const name of [...missing, 'supportedValuesOf']) Reflect.deleteProperty(Intl, name);
for (const name of ['formatRange', 'formatRangeToParts'])
  Reflect.deleteProperty(Intl.DateTimeFormat.prototype, name);
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
