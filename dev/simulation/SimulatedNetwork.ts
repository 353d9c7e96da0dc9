import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { selectByIndex } from './history';
import { settleAxiosRequest } from './settleAxiosRequest';

export interface WireRequest {
  method: string;
  path: string;
  authorization: string;
  body: string | undefined;
}

export interface WireResponse {
  status: number;
  data: string;
}

interface Exchange {
  appIndex: number;
  request: WireRequest;
  response?: WireResponse;
  /** Undefined reports a network error to the client. */
  resolve: (response: WireResponse | undefined) => void;
}

function serializeRequest(config: InternalAxiosRequestConfig<string>): WireRequest {
  // `wait` is left out, because the history decides how long a request stays in flight.
  const { since } = (config.params ?? {}) as { since?: string | null };
  return {
    method: String(config.method).toUpperCase(),
    path: `${config.url}${since ? `?since=${since}` : ''}`,
    authorization: String(config.headers.Authorization),
    body: config.data,
  };
}

/** Holds every request until a step of the history delivers, delays, loses or repeats it. */
export class SimulatedNetwork {
  private exchanges: Exchange[] = [];
  private readonly sentPosts: WireRequest[] = [];

  constructor(private readonly sendToServer: (request: WireRequest) => Promise<WireResponse>) {}

  get inFlightCount(): number {
    return this.exchanges.length;
  }

  createAdapter(appIndex: number): AxiosAdapter {
    return async (config: InternalAxiosRequestConfig<string>) => {
      const request = serializeRequest(config);
      if (request.method === 'POST') this.sentPosts.push(request);
      const response = await new Promise<WireResponse | undefined>((resolve) =>
        this.exchanges.push({ appIndex, request, resolve }),
      );
      if (!response) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return settleAxiosRequest(config, response);
    };
  }

  /** Lets the server handle a request, and keeps its response in flight. */
  async delayResponse(index: number): Promise<void> {
    const exchange = selectByIndex(this.exchanges, index);
    if (exchange) exchange.response ??= await this.sendToServer(exchange.request);
  }

  async completeRequest(index: number): Promise<void> {
    await this.delayResponse(index);
    const exchange = this.takeExchange(index);
    exchange?.resolve(exchange.response);
  }

  loseRequest(index: number): void {
    this.takeExchange(index)?.resolve(undefined);
  }

  async loseResponse(index: number): Promise<void> {
    await this.delayResponse(index);
    this.loseRequest(index);
  }

  /** Delivers a copy of any earlier POST, even one that its sender has given up on. */
  async repeatRequest(index: number): Promise<void> {
    const request = selectByIndex(this.sentPosts, index);
    if (request) await this.sendToServer(request);
  }

  disconnectApp(appIndex: number): void {
    for (const exchange of this.exchanges) {
      if (exchange.appIndex === appIndex) exchange.resolve(undefined);
    }
    this.exchanges = this.exchanges.filter((exchange) => exchange.appIndex !== appIndex);
  }

  private takeExchange(index: number): Exchange | undefined {
    const exchange = selectByIndex(this.exchanges, index);
    this.exchanges = this.exchanges.filter((other) => other !== exchange);
    return exchange;
  }
}
