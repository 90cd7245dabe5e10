import fc from 'fast-check';
import { choicesStored, preferencesSlice, preferred } from './preferencesSlice';
import { accountForgotten, signedIn, userFetched } from './sessionSlice';

const ROBIN = {
  id: 'robin',
  theme: 'system',
  locale: 'ar',
  localeChosen: false,
  profileVersion: 0,
};
const after = (...actions) => actions.reduce(preferencesSlice.reducer, undefined);

test('someone who never chose follows the device, and inherits nothing from the last account', () => {
  const sam = { ...ROBIN, id: 'sam', theme: 'dark', profileVersion: 5 };
  const state = after(
    signedIn(sam),
    preferred({ language: 'ar' }),
    accountForgotten(),
    signedIn(ROBIN),
    userFetched(sam),
  );
  expect([state.theme, state.language, state.unsent]).toEqual(['system', null, {}]);
});

test('a choice made on another device is taken, beside one that waits here', () => {
  const elsewhere = { ...ROBIN, theme: 'light', localeChosen: true, profileVersion: 1 };
  expect(
    after(signedIn(ROBIN), preferred({ theme: 'dark' }), userFetched(elsewhere)),
  ).toMatchObject({ theme: 'dark', language: 'ar' });
});

test('no order of late answers undoes the last choice, or leaves it unstored', () => {
  const steps = fc.constantFrom('light', 'dark', 'system', 'send', 'acknowledge', 'fetch', 'hear');
  fc.assert(
    fc.property(fc.array(steps, { minLength: 30, maxLength: 60 }), script => {
      let [state, user, chosen, answer] = [after(signedIn(ROBIN)), ROBIN, 'system', undefined];
      const fetched = [];
      const dispatch = action => (state = preferencesSlice.reducer(state, action));
      for (const step of script) {
        if (step === 'fetch') fetched.push(user);
        else if (step === 'hear') dispatch(userFetched(fetched.shift() ?? user));
        else if (step === 'send') {
          if (answer) continue;
          user = { ...user, ...state.unsent, profileVersion: user.profileVersion + 1 };
          answer = choicesStored({ sent: state.unsent, user });
        } else if (step === 'acknowledge') {
          if (answer) dispatch(answer);
          answer = undefined;
        } else dispatch(preferred({ theme: (chosen = step) }));
        expect([state.theme, state.unsent.theme ?? user.theme]).toEqual([chosen, chosen]);
      }
    }),
    { seed: 7 },
  );
});

test('a device that could not read its preferences takes the account’s again', () => {
  expect(after(userFetched({ ...ROBIN, theme: 'dark', localeChosen: true }))).toMatchObject({
    theme: 'dark',
    language: 'ar',
  });
});
