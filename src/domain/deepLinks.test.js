import {parseDeepLink} from './deepLinks';

test.each([
  'shimebi://project/a1-B2',
  'shimebi://project/a1-B2/',
  'shimebi://project/a1-B2?source=widget',
  'Shimebi://project/a1-B2',
])('reads the project id of %s', url => {
  expect(parseDeepLink(url)).toEqual({target: 'project', projectId: 'a1-B2'});
});

test('reads the link to Pro', () => {
  expect(parseDeepLink('shimebi://pro')).toEqual({target: 'pro'});
});

test.each([
  'shimebi://home',
  'shimebi://',
  'shimebi://project/',
  'shimebi://project/%E0%A4%A',
  'shimebi://project/a1/edit',
  'shimebi://profile',
])('reads %s as Home', url => {
  expect(parseDeepLink(url)).toEqual({target: 'home'});
});
