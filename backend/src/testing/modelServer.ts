import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelReply {
  status?: number;
  headers?: Record<string, string>;
  body: unknown;
}

export interface ModelServer {
  env: { AI_BASE_URL: string; AI_MODEL: string };
  requests: { url?: string; authorization?: string; body: unknown }[];
  reply: () => ModelReply | Promise<ModelReply>;
  close(): void;
}

export const modelItem = (n: number, changes: object = {}): object => ({
  text: `Generated sum ${n}: $${n} + 1$?`,
  options: [1, 2, 3, 4].map((step) => String(n + step)),
  explanation: `$${n} + 1 = ${n + 1}$`,
  correctIndex: 0,
  ...changes,
});

/** A chat completion, in the shape that llama.cpp and Ollama share. */
export const completion = (content: string, finishReason = 'stop'): ModelReply => ({
  body: {
    ...{ id: 'chatcmpl-1', object: 'chat.completion', created: 1, model: 'local' },
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
    usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
  },
});

export const completionOf = (questions: unknown[]): ModelReply =>
  completion(JSON.stringify({ questions }));

/** Stands in for a model's server, on a free loopback port. */
export async function startModelServer(): Promise<ModelServer> {
  const http = createServer(async (request, response) => {
    const { url, headers } = request;
    model.requests.push({ url, authorization: headers.authorization, body: await json(request) });
    const reply = await model.reply();
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    response.end(JSON.stringify(reply.body));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const { port } = http.address() as AddressInfo;
  const model: ModelServer = {
    env: { AI_BASE_URL: `http://127.0.0.1:${port}/v1`, AI_MODEL: 'local' },
    requests: [],
    reply: () => completionOf([1, 2, 3, 4, 5].map((n) => modelItem(n))),
    close: () => http.close().closeAllConnections(),
  };
  return model;
}
