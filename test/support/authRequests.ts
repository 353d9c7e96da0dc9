import { sendRequest } from '../../dev/logins/TestAccount';

/** The calls of a signed-out client. Each returns the response, whatever its status. */
export function createAuthRequests(serverUrl: string) {
  const post = (path: string, body: unknown) => sendRequest('POST', serverUrl + path, body);
  return {
    post,
    signUp: ({ email, password }) => post('/auth/signup', { email, password }),
    logIn: ({ email, password }) => post('/auth/login', { email, password }),
    logOut: ({ refreshToken }) => post('/auth/logout', { refreshToken }),
    refreshTokens: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
    getAccount: ({ accessToken }) =>
      fetch(`${serverUrl}/me`, { headers: { Authorization: `Bearer ${accessToken}` } }),
  };
}
