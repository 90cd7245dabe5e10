import { backendAt } from '../src/api/backend';
import { createPhoneDevice } from '../src/device/phone/phoneDevice';
import { registerApp } from './registerApp';
import { SERVER_URL } from './serverUrl';

registerApp({ backend: backendAt(SERVER_URL), device: createPhoneDevice() });
