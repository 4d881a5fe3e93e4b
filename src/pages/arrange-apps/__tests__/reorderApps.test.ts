import { reorderApps } from '../reorderApps';

const APPS = ['a', 'b', 'c'].map(packageName => ({ packageName, label: packageName }));

function getReorderedNames(packageNames: string[]): string[] {
  return reorderApps(APPS, packageNames).map(app => app.packageName);
}

it('applies the given order', () => {
  expect(getReorderedNames(['c', 'a', 'b'])).toEqual(['c', 'a', 'b']);
});

it('keeps the index of an app that is not named', () => {
  expect(getReorderedNames(['c', 'a'])).toEqual(['c', 'b', 'a']);
});

it('ignores a package name that is not in the list', () => {
  expect(getReorderedNames(['x', 'b', 'a', 'c'])).toEqual(['b', 'a', 'c']);
});
