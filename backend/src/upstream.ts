import axios, {isAxiosError, isCancel, type AxiosRequestConfig} from 'axios';
import type {z} from 'zod';
import {name, version} from '../package.json';

const MAX_REPLY_BYTES = 2 * 1024 * 1024;

const http = axios.create({
  headers: {Accept: 'application/json', 'User-Agent': `${name}/${version}`},
  maxContentLength: MAX_REPLY_BYTES,
  maxRedirects: 0,
  proxy: false,
  responseType: 'text',
});

/** Unlike an axios or JSON error, it holds no part of the request or reply. */
export class UpstreamError extends Error {}

/** `timeoutMs` covers the whole exchange, including a slowly sent body. */
export const requestText = async (
  request: AxiosRequestConfig,
  timeoutMs: number,
): Promise<string> => {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const {data} = await http.request<string>({...request, signal});
    return data;
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const cause = error.response
      ? `HTTP ${error.response.status}`
      : error.message || error.code;
    throw new UpstreamError(
      isCancel(error) ? `timeout after ${timeoutMs} ms` : cause,
    );
  }
};

export const parseJsonReply = <Output>(
  schema: z.ZodType<Output>,
  text: string,
): Output => {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new UpstreamError(
      error instanceof SyntaxError
        ? 'the reply is not JSON'
        : 'the reply does not match the schema',
    );
  }
};
