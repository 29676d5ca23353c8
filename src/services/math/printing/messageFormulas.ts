import type { Expr } from '../expression/types';
import type { Message, MessageParam } from '../message';

/** `message` with `printFormula` applied to each Expr parameter, in nested messages too. */
export function replaceFormulas(message: Message, printFormula: (expr: Expr) => string): Message {
  if (message.params === undefined) return message;
  const params: Record<string, MessageParam> = {};
  for (const [name, param] of Object.entries(message.params)) {
    if (typeof param !== 'object') params[name] = param;
    else if ('kind' in param) params[name] = printFormula(param);
    else params[name] = replaceFormulas(param, printFormula);
  }
  return { key: message.key, params };
}
