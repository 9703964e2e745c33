import { parseAuthorizationRedirect, REDIRECT_URI } from './connection';

describe('parseAuthorizationRedirect', () => {
  it.each([
    'state=s1&code=c1&scope=read,activity:write',
    'state=s1&code=c1&scope=activity%3Awrite+read',
    'state=s1&code=c1',
  ])('returns the code of ?%s', (query) => {
    expect(parseAuthorizationRedirect(`${REDIRECT_URI}?${query}`, 's1')).toEqual({ code: 'c1' });
  });

  it.each([
    ['invalid', 'state=s2&code=c1'],
    ['invalid', 'code=c1'],
    ['invalid', 'state=s1&error=server_error'],
    ['declined', 'state=s1&error=access_denied'],
    ['missingScope', 'state=s1&code=c1&scope=read'],
    ['missingScope', 'state=s1&code=c1&scope='],
  ])('reports %s for ?%s', (failure, query) => {
    expect(parseAuthorizationRedirect(`${REDIRECT_URI}?${query}`, 's1')).toEqual({ failure });
  });

  it('rejects a redirect without state when no authorisation is in progress', () => {
    expect(parseAuthorizationRedirect(`${REDIRECT_URI}?code=c1`, null)).toEqual({
      failure: 'invalid',
    });
  });

  it('rejects text that is not a redirect URL', () => {
    expect(parseAuthorizationRedirect('state=s1&code=c1', 's1')).toEqual({ failure: 'invalid' });
  });
});
