import '@corkloom/app/phone/polyfills';
import './main';
