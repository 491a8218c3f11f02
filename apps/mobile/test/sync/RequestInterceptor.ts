import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

/** Handles one request. `forwardRequest` sends it to the server. */
export type RequestHandler = (
  config: InternalAxiosRequestConfig,
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const deliverRequest: RequestHandler = (_config, forwardRequest) => forwardRequest();

export const dropRequest: RequestHandler = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

export const dropResponse: RequestHandler = async (config, forwardRequest) => {
  await Promise.allSettled([forwardRequest()]);
  return dropRequest(config, forwardRequest);
};

/** Resolves or rejects according to `validateStatus`, as the adapters of axios do. */
export function settleRequest(
  config: InternalAxiosRequestConfig,
  status: number,
  data: string,
): Promise<AxiosResponse> {
  const response = { status, statusText: '', headers: {}, data, config };
  return config.validateStatus?.(status)
    ? Promise.resolve(response)
    : Promise.reject(new AxiosError(`Status ${status}`, undefined, config, null, response));
}

/** Responds as a proxy would, without reaching the server. */
export function respondWithStatus(status: number): RequestHandler {
  return (config) => settleRequest(config, status, '<html></html>');
}

/** Calls `runAction` after the server has responded and before the client has the response. */
export function runBeforeResponse(runAction: () => unknown): RequestHandler {
  return async (_config, forwardRequest) => {
    const response = await forwardRequest();
    await runAction();
    return response;
  };
}

/** Logs the requests of an HTTP client and injects faults. A route has the form `POST /sync`. */
export class RequestInterceptor {
  readonly routeLog: string[] = [];
  /** One is consumed by each request that has no handler for its route. */
  handlerQueue: RequestHandler[] = [];
  private readonly handlersByRoute = new Map<string, RequestHandler>();

  constructor(httpClient: AxiosInstance) {
    const sendRequest = axios.getAdapter(httpClient.defaults.adapter);
    httpClient.defaults.adapter = (config) => {
      const route = `${config.method?.toUpperCase()} ${config.url}`;
      const handleRequest =
        this.handlersByRoute.get(route) ?? this.handlerQueue.shift() ?? deliverRequest;
      this.handlersByRoute.delete(route);
      this.routeLog.push(route);
      return handleRequest(config, () => sendRequest(config));
    };
  }

  interceptNextRequest(route: string, handler: RequestHandler): void {
    this.handlersByRoute.set(route, handler);
  }

  countRequests(route: string): number {
    return this.routeLog.filter((loggedRoute) => loggedRoute === route).length;
  }
}
