import {checkRequestPaths, isOwnOrigin} from '../../dev/server/confinement';

const HOST = '127.0.0.1:8090';

test("the dev server accepts its own page's requests", () => {
  expect(isOwnOrigin({headers: {host: HOST, origin: `http://${HOST}`}})).toBe(
    true,
  );
});

test.each([
  ['another origin', {host: HOST, origin: 'http://other.test'}],
  ['another host name', {host: 'other.test:8090'}],
  [
    "another site's script or image",
    {host: HOST, 'sec-fetch-site': 'cross-site', 'sec-fetch-mode': 'no-cors'},
  ],
])('the dev server refuses %s', (_, headers) => {
  expect(isOwnOrigin({headers})).toBe(false);
});

test.each(['/absolute.jpg', '../sibling.jpg', 'projects/../../sibling.jpg'])(
  'an engine request for %s is refused',
  path => {
    expect(() => checkRequestPaths({files: [{thumbnailPath: path}]})).toThrow(
      'leaves the data directory',
    );
  },
);

test('an engine request for paths inside the data directory is accepted', () => {
  expect(() =>
    checkRequestPaths({outputPath: 'projects/a..b.jpg', tileDirectory: null}),
  ).not.toThrow();
});
