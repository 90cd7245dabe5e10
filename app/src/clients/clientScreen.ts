import * as pages from './pages';

export function clientScreen<Name extends keyof typeof pages>(name: Name): (typeof pages)[Name] {
  return pages[name];
}
