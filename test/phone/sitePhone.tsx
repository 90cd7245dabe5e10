import { createPhoneOwnerCheck } from '@corkloom/app/src/device/phone/phoneOwnerCheck';
import { createPhoneReminders } from '@corkloom/app/src/device/phone/phoneReminders';
import { CLIENT_RECORDS } from '@corkloom/app/src/store/recordsSlice';
import { creation, newId } from '@corkloom/core';
import { system } from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { phone } from 'react-native-keychain';
import { Client } from '../memory/Client';
import { MemoryDevice } from '../memory/MemoryDevice';
import { MemoryFileServer } from '../memory/MemoryFiles';
import { renderApp, settle } from './renderApp';

export const MINUTE = 60_000;

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function press(name, role = 'button') {
  await settle();
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(300);
  await settle(300);
}

/** An owner with one client, on a phone whose reminders and owner check are the real ones. */
export class SitePhone {
  readonly server = new MemoryFileServer();
  readonly device = new MemoryDevice();
  readonly user = this.server.addUser();
  readonly clientId = newId();
  app;

  static async create(user = {}) {
    system.reset();
    phone.reset();
    const site = new SitePhone();
    Object.assign(site.user, { hasPassword: true, ...user });
    site.load();
    site.app = await Client.signIn(site.server, site.user, site.device);
    site.device.folders.link = site.app.link;
    const firmId = newId();
    site.app.write(
      CLIENT_RECORDS,
      creation('firms', firmId, { name: 'Northlight' }),
      creation('clients', site.clientId, { firmId, name: 'Harbour Café', notes: 'Slow to pay' }),
    );
    await site.app.sync();
    return site;
  }

  async open(tab) {
    await renderApp(this.app, tab ? `clients/${this.clientId}?tab=${tab}` : 'projects');
    await settle();
  }

  async restart({ whileClosed = () => undefined, tab = undefined } = {}) {
    screen.unmount();
    await this.app.close();
    system.listener = undefined;
    await whileClosed();
    this.load();
    await this.app.start();
    await this.open(tab);
  }

  /** Writes from another device of the owner's, and lets this one sync. */
  async writeElsewhere(...operations) {
    await act(async () => {
      const other = await Client.signIn(this.server, this.user);
      other.write(CLIENT_RECORDS, ...operations);
      await other.sync();
      await other.close();
      await this.app.sync();
    });
    await settle();
  }

  creation(resource, fields, id = newId()) {
    return creation(resource, id, { clientId: this.clientId, ...fields });
  }

  records(resource) {
    return Object.values(this.app.tables(CLIENT_RECORDS)[resource]);
  }

  private load() {
    this.device.reminders = createPhoneReminders();
    this.device.ownerCheck = createPhoneOwnerCheck();
  }
}
