import { UnreachableError } from "../../api/errors.js";
import { createApi } from "../../api/index.js";

export const SERVER_URL = "http://server.test";

export const deliver = (call) => call.send();

export const drop = () => Promise.reject(new UnreachableError());

export const loseAnswer = (call) => call.send().then(drop, drop);

/** Treats the calls of one name in one way, and delivers the rest. */
export const only = (name, treat) => (call) => (call.name === name ? treat(call) : deliver(call));

/**
 * One phone's way to the server. Every call of the app's API passes through `line.carry`, as
 * `{ name, args, serverUrl, send({ url?, args? }) }`, and `send` makes the real request.
 */
export function createLine(getUrl, app = { createApi }) {
  const line = {
    calls: [],
    carry: deliver,
    createApi({ serverUrl, token, isOnline }) {
      const route = (name) => {
        const carry = (...args) => {
          const send = ({ url = getUrl(), args: sent = args } = {}) =>
            url ? app.createApi({ serverUrl: url, token, isOnline })[name](...sent) : drop();
          const call = { name, args, serverUrl, send };
          line.calls.push(call);
          return line.carry(call);
        };
        return [name, carry];
      };
      return Object.fromEntries(Object.keys(app.createApi({})).map(route));
    },
  };
  return line;
}
