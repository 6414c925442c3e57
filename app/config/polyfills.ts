// Hermes has no plural rules, and its date formatter cannot give a time zone's offset.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/ru.js';
import '@formatjs/intl-datetimeformat/polyfill.js';
// date-fns words every date, so the data of no language will do. It is half the size of English.
import '@formatjs/intl-datetimeformat/locale-data/und.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
