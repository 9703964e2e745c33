import { readNetworkConfig } from './network-config';

const ENVIRONMENT = {
  FITNESS_NETWORK_NAME: 'Paddle Club',
  FITNESS_NETWORK_OAUTH_URL: 'https://network.example/oauth/',
  FITNESS_NETWORK_API_URL: 'https://network.example/api/v3',
  FITNESS_NETWORK_CLIENT_ID: '123',
  FITNESS_NETWORK_CLIENT_SECRET: 'secret\n',
};

afterEach(() => jest.restoreAllMocks());

describe('readNetworkConfig', () => {
  it('removes the trailing slash of a URL and the newline of a secret', () => {
    jest.replaceProperty(process, 'env', ENVIRONMENT);

    expect(readNetworkConfig()).toMatchObject({
      oauthUrl: 'https://network.example/oauth',
      clientSecret: 'secret',
    });
  });

  it('returns null when the deployment names no network', () => {
    jest.replaceProperty(process, 'env', { FITNESS_NETWORK_CLIENT_SECRET: 'unused' });

    expect(readNetworkConfig()).toBeNull();
  });
});
