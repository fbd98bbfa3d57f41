import express from "express";
import { invalid } from "../errors/refusal.js";

const readBytes = express.raw({ type: () => true, limit: "8kb" });

async function fieldsOf(bytes, contentType = "") {
  if (contentType.startsWith("multipart/")) {
    const form = new Response(bytes, { headers: { "Content-Type": contentType } });
    return Object.fromEntries(await form.formData());
  }
  const text = bytes.toString().trim();
  return /^[{[]/.test(text) ? JSON.parse(text) : Object.fromEntries(new URLSearchParams(text));
}

async function parseBytes(req, _res, next) {
  req.body = await fieldsOf(req.body ?? "", req.headers["content-type"]).catch(() => null);
  const isObject = req.body && !Array.isArray(req.body);
  next(isObject ? undefined : invalid("body", "The body must be a JSON object or a form"));
}

/**
 * Reads JSON, a form or nothing. It goes by the content, because `curl -d` and many devices send
 * JSON under another content type.
 */
export const looseBody = [readBytes, parseBytes];
