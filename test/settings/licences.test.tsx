import {screen} from '@testing-library/react-native';
import {splitIntoParagraphs} from '../../licences/paragraphs';
import {LICENCE_NOTICES} from '../../views/about/notices';
import {pressControl, renderScreen} from '../support/renderScreen';

test('a row of the list opens its licence', async () => {
  const {navigator} = await renderScreen('licences');
  const [{name}] = LICENCE_NOTICES;

  await pressControl(name);

  expect(navigator.push).toHaveBeenCalledWith({
    name: 'licenceText',
    params: {name},
  });
});

test("a package's notice holds its own copyright line", async () => {
  await renderScreen('licenceText', {name: 'react-native'});

  expect(screen.getByText(/^Copyright \(c\) Meta Platforms/)).toBeOnTheScreen();
});

test('a notice says where the source code is if its licence requires that', async () => {
  await renderScreen('licenceText', {name: 'Eigen'});

  expect(screen.getByText(/gitlab.com\/libeigen/)).toBeOnTheScreen();
});

test.each([
  ['joins wrapped lines', 'one\r\n  two\n\n\nthree\n', ['one two', 'three']],
  ['keeps list items apart', '1. one\ntwo\n2. three', ['1. one two\n2. three']],
  ['removes a frame', '*******\n*  one  *\n*  two  *\n*******', ['one two']],
])('splitIntoParagraphs %s', (_title, text, expected) => {
  expect(splitIntoParagraphs(text)).toEqual(expected);
});
