import {
  accountSchema,
  tokenPairSchema,
  type Account,
  type Credentials,
  type TokenPair,
} from '@spinehound/types';

/** Sends `body` as JSON. */
export function sendRequest(
  method: string,
  url: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  if (body === undefined) return fetch(url, { method, headers });
  return fetch(url, {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Returns the JSON body of a 2xx response, and throws for any other status. */
export async function readJson(response: Response): Promise<unknown> {
  if (response.ok) return response.json();
  throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
}

/** An authenticated HTTP client of one account. */
export class TestAccount implements Credentials {
  constructor(
    readonly serverUrl: string,
    readonly id: string,
    readonly email: string,
    readonly password: string,
    public tokens: TokenPair,
  ) {}

  get headers(): Record<string, string> {
    return { Authorization: `Bearer ${this.tokens.accessToken}` };
  }

  /** Refreshes once after a 401, because advancing the test clock expires the access token. */
  async request(method: string, path: string, body?: unknown): Promise<Response> {
    const send = () => sendRequest(method, this.serverUrl + path, body, this.headers);
    const response = await send();
    if (response.status !== 401) return response;

    const refreshResponse = await sendRequest('POST', `${this.serverUrl}/auth/refresh`, {
      refreshToken: this.tokens.refreshToken,
    });
    if (!refreshResponse.ok) return response;
    this.tokens = tokenPairSchema.parse(await refreshResponse.json());
    return send();
  }

  async requestJson(method: string, path: string, body?: unknown): Promise<unknown> {
    return readJson(await this.request(method, path, body));
  }

  async getAccount(): Promise<Account> {
    return accountSchema.parse(await this.requestJson('GET', '/me'));
  }
}
