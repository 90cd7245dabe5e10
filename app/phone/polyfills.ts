// Hermes has no crypto.getRandomValues, for ids, and no Intl.PluralRules, for Arabic plurals.
import 'react-native-get-random-values';
import 'intl-pluralrules';
