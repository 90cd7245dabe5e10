import { phoneDocuments } from '@corkloom/app/src/device/phone/phoneDocuments';
import { phoneFolder } from '@corkloom/app/src/device/phone/phoneFolder';
import { deletion, newId, update } from '@corkloom/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { disk } from '../files/fakeBlobUtil';
import { press, SitePhone } from './sitePhone';

jest.mock('react-native-blob-util', () => jest.requireActual('../files/fakeBlobUtil'));

const WORDS = { title: 'Shop sign', terms: 'Pay half.' };
const id = newId();
let site;

beforeEach(async () => {
  site = await SitePhone.create();
  captureRef.mockResolvedValue('/tmp/pad.png');
  site.device.media.shrink = async uri => ({ uri, bytes: uri.length, aspectRatio: 2 });
  await site.open('agreements');
  await site.writeElsewhere(site.creation('agreements', WORDS, id));
  await press(/Shop sign/);
});

function draw(...points) {
  const pad = screen.getByLabelText('Signature pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300, height: 140 } } });
  const palm = { identifier: 1, pageX: 300, pageY: 630 };
  points.forEach(([x, y], position) => {
    const finger = { identifier: 0, locationX: x, locationY: y, pageX: x + 16, pageY: y + 500 };
    fireEvent(pad, position === 0 ? 'responderGrant' : 'responderMove', {
      nativeEvent: { ...(position === 0 ? finger : palm), touches: [palm, finger] },
    });
  });
}

async function sign() {
  draw([20, 90], [80, 30], [200, 80]);
  await press('Sign and save');
}

test('a blank pad or a dot is refused, and a signature seals the words on screen', async () => {
  await press('Sign and save');
  expect(screen.getByText(/Sign on the pad first/)).toBeOnTheScreen();
  draw([50, 50], [51, 52]);
  await press('Sign and save');
  expect(site.records('agreements')).toMatchObject([{ state: 'draft' }]);

  await site.writeElsewhere(
    update('agreements', id, { title: 'Other', terms: 'Pay half.\nNo refunds.' }),
  );
  await sign();
  const [signed] = site.records('agreements');
  expect(signed).toMatchObject({ ...WORDS, state: 'signed', signedAt: expect.any(String) });
  expect(site.app.state.queue).toEqual([]);
  expect(site.server.files.get(signed.signaturePath)).toBe('file:///tmp/pad.png');
  expect(screen.getByLabelText('Title')).toBeDisabled();
  expect(screen.getByLabelText('Terms')).toBeDisabled();
  expect(screen.queryByLabelText(/Signature pad|Edit draft/)).toBeNull();
});

test('a signature outlives a full device and a draft deleted elsewhere', async () => {
  await site.writeElsewhere(deletion('agreements', id));
  site.device.folders.isFull = true;
  await sign();
  await press('OK');
  expect(screen.getByText(/signature could not be saved/)).toBeOnTheScreen();
  site.device.folders.isFull = false;
  await press('Sign and save');
  expect(screen.getByText(/^Signed on/)).toBeOnTheScreen();
  expect(site.records('agreements')).toMatchObject([{ ...WORDS, state: 'signed' }]);
});

test('the client’s copy goes to the share sheet as a PDF, which leaves with the account', async () => {
  site.app.services.device.documents = phoneDocuments;
  site.device.media.embed = async () => 'data:image/jpeg;base64,AAAA';
  generatePDF.mockResolvedValue({ filePath: '/my cache/Shop #1.pdf' });
  disk.set('/my cache/Shop #1.pdf', 'PDF');
  await sign();
  await press('Share or print');
  expect(generatePDF.mock.lastCall[0].html).toMatch(/Harbour Café[^]*Pay half\.[^]*base64,AAAA/);
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/handed-out/Shop%20sign.pdf',
    failOnCancel: false,
  });
  await phoneFolder('maya').clear();
  expect([...disk]).toEqual([]);
});
