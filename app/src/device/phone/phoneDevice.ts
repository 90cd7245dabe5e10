import type { Tokens } from '@corkloom/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import SystemClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, I18nManager, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import Restart from 'react-native-restart';
import type { Device, Lifecycle, Locale, Secrets } from '../device';
import { onlyTab } from './onlyTab';
import { phoneDocuments } from './phoneDocuments';
import { phoneFolder } from './phoneFolder';
import { phoneMedia } from './phoneMedia';
import { createPhoneOwnerCheck } from './phoneOwnerCheck';
import { createPhoneReminders } from './phoneReminders';

const service = 'com.corkloom.app.session';

const secrets: Secrets = {
  async read() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? (JSON.parse(entry.password) as Tokens) : null;
  },
  async write(tokens) {
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (tokens)
      await Keychain.setGenericPassword('session', JSON.stringify(tokens), { service, accessible });
    else await Keychain.resetGenericPassword({ service });
  },
};

const lifecycle: Lifecycle = {
  onWake(listener) {
    const stopNetwork = NetInfo.addEventListener(() => listener());
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && listener(),
    );
    return () => {
      stopNetwork();
      foreground.remove();
    };
  },
  onLeave(listener) {
    const background = AppState.addEventListener(
      'change',
      state => state !== 'active' && listener(),
    );
    return () => background.remove();
  },
};

const locale: Locale = {
  preferredLanguages: () => getLocales().map(({ languageTag }) => languageTag),
  apply(_language, direction, beforeRestart) {
    const isRtl = direction === 'rtl';
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) void beforeRestart().then(() => Restart.restart());
  },
};

const HAPTICS = {
  lift: { ios: 'rigid', android: 'effectHeavyClick' },
  tick: { ios: 'selection', android: 'effectTick' },
  drop: { ios: 'impactLight', android: 'effectClick' },
  menu: { ios: 'impactMedium', android: 'effectHeavyClick' },
  complete: { ios: 'notificationSuccess', android: 'effectDoubleClick' },
} as const;

export function createPhoneDevice(): Device {
  return {
    storage: createAsyncStorage('corkloom'),
    secrets,
    tabs: onlyTab,
    lifecycle,
    clipboard: {
      readText: () => SystemClipboard.getString(),
      writeText: text => Promise.resolve(SystemClipboard.setString(text)),
    },
    haptics: {
      play: cue => HapticFeedback.trigger(HAPTICS[cue][Platform.OS === 'ios' ? 'ios' : 'android']),
    },
    documents: phoneDocuments,
    media: phoneMedia,
    reminders: createPhoneReminders(),
    ownerCheck: createPhoneOwnerCheck(),
    folder: phoneFolder,
    locale,
  };
}
