// Node has these, and Hermes does not.
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.Locale;
delete globalThis.structuredClone;
delete globalThis.TextDecoder;
delete globalThis.crypto;
delete Array.prototype.toSorted;
