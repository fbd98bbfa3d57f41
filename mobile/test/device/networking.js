// The native half of React Native's XMLHttpRequest, which here sends over Node's HTTP.
import { request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { DeviceEventEmitter, Platform } from "react-native";

const open = new Map();
let lastId = 0;

export const countOpenRequests = () => open.size;

function send(id, { method, url, headers, data, timeout }) {
  // Android refuses a call whose arguments are not of the declared types.
  if (typeof timeout !== "number") throw new Error(`Expected a number, but got ${timeout}`);

  const tell = (event, ...details) =>
    open.has(id) && DeviceEventEmitter.emit(event, [id, ...details]);
  const end = (error) => {
    tell("didCompleteNetworkResponse", error?.message, false);
    open.delete(id);
  };
  const request = httpRequest(url, { method, headers, agent: false }, (response) => {
    tell("didReceiveNetworkResponse", response.statusCode, response.headers, url);
    text(response).then((body) => {
      tell("didReceiveNetworkData", body);
      end();
    }, end);
  });
  open.set(id, request);
  request.on("error", end).end(data.string);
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
