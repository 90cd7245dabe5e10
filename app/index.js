import './phone/polyfills';
import './phone/main';
