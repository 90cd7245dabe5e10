import * as screens from './laterScreens';

export function later<Name extends keyof typeof screens>(name: Name): (typeof screens)[Name] {
  return screens[name];
}
