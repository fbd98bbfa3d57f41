// The native half of React Native's XMLHttpRequest, which here sends over Node's HTTP.
import { request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { DeviceEventEmitter, Platform } from "react-native";

const open = new Map();
let lastId = 0;

export const countOpenRequests = () => open.size;

/** A test can make the next requests fail at once, as they do with no signal. */
export const network = { failuresAhead: 0 };

/** Both systems follow a redirect by themselves. iOS then sends none of the app's headers. */
function redirected({ headers, ...request }, url) {
  const { authorization, ...others } = headers;
  const isSameOrigin = new URL(url).origin === new URL(request.url).origin;
  const kept = Platform.select({ ios: {}, android: isSameOrigin ? headers : others });
  return { ...request, url, headers: kept };
}

function send(id, query) {
  const { method, url, headers, data, timeout } = query;
  // Android refuses a call whose arguments are not of the declared types.
  if (typeof timeout !== "number") throw new Error(`Expected a number, but got ${timeout}`);

  const tell = (event, ...details) =>
    open.has(id) && DeviceEventEmitter.emit(event, [id, ...details]);
  const end = (error) => {
    tell("didCompleteNetworkResponse", error?.message, false);
    open.delete(id);
  };
  const request = httpRequest(url, { method, headers, agent: false }, (response) => {
    const { location } = response.headers;
    if (location && response.statusCode >= 300) {
      response.resume();
      return send(id, redirected(query, new URL(location, url).href));
    }
    tell("didReceiveNetworkResponse", response.statusCode, response.headers, url);
    text(response).then((body) => {
      tell("didReceiveNetworkData", body);
      end();
    }, end);
  });
  open.set(id, request);
  request.on("error", end);
  if (network.failuresAhead === 0) return void request.end(data.string);
  network.failuresAhead -= 1;
  request.destroy(new Error("The network is unreachable"));
}

export const Networking = {
  ...Platform.select({
    ios: {
      sendRequest(query, onCreated) {
        send(++lastId, query);
        onCreated(lastId);
      },
    },
    android: {
      sendRequest(method, url, id, pairs, data, _responseType, _isIncremental, timeout) {
        send(id, { method, url, headers: Object.fromEntries(pairs), data, timeout });
      },
    },
  }),

  abortRequest(id) {
    open.get(id)?.destroy();
    open.delete(id);
  },
};
