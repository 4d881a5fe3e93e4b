import { shallowEqual } from 'react-redux';

/** True if both lists hold apps with the same fields, in the same order. */
export function areAppListsEqual<App>(first: App[], second: App[]): boolean {
  return (
    first.length === second.length && first.every((app, index) => shallowEqual(app, second[index]))
  );
}
