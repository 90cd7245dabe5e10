// What Hermes lacks: random values for ids, plural rules for Arabic, and a clone that dagre calls.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import structuredClone from '@ungap/structured-clone';

globalThis.structuredClone ??= structuredClone as typeof globalThis.structuredClone;
