import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join("");
  return value || value === 0 ? escapeHtml(String(value)) : "";
}

/**
 * A template tag that escapes every value put into it, so that users' text stays text. A value may
 * also be more `html` or a list of it. As in JSX, false, null and undefined leave nothing.
 */
export const html = (strings, ...values) =>
  new Markup(strings.map((text, index) => text + render(values[index])).join(""));
