// The summary's marks. Each has a shape as well as a colour, and both still read at eight points.
// A shape turns a box, `{ x, y, width, height }`, into an SVG path.

function block({ x, y, width, height }) {
  const r = Math.min(width / 4, height / 4, 5);
  const [across, down] = [width - 2 * r, height - 2 * r];
  return (
    `M${x + r} ${y}h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} ${-r} ${r}` +
    `h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}z`
  );
}

export const bar = ({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`;

function frame({ x, y, width, height }) {
  const edge = width > 12 ? 1.5 : 1;
  const hole = { x: x + edge, y: y + edge, width: width - 2 * edge, height: height - 2 * edge };
  return block({ x, y, width, height }) + block(hole);
}

const rising = ({ x, y, width, height }) => `M${x} ${y + height}h${width}v${-height}z`;

const falling = ({ x, y, width, height }) => `M${x} ${y}v${height}h${width}z`;

function pair(box) {
  const height = box.height * 0.41;
  return block({ ...box, height }) + block({ ...box, height, y: box.y + box.height - height });
}

/** One outline, since two crossing strips would cancel out where they overlap. */
function cross({ x, y, width, height }) {
  const side = Math.min(width, height);
  const [left, top, arm, tip] = [
    x + (width - side) / 2,
    y + (height - side) / 2,
    side * 0.35,
    side * 0.15,
  ];
  return (
    `M${left} ${top + tip}l${tip} ${-tip} ${arm} ${arm} ${arm} ${-arm} ${tip} ${tip} ${-arm} ${arm} ` +
    `${arm} ${arm} ${-tip} ${tip} ${-arm} ${-arm} ${-arm} ${arm} ${-tip} ${-tip} ${arm} ${-arm}z`
  );
}

function diamond({ x, y, width, height }) {
  const [across, down] = [width * 0.4, height * 0.4];
  return `M${x + width / 2} ${y + height / 2 - down}l${across} ${down} ${-across} ${down} ${-across} ${-down}z`;
}

const dash = (box) => block({ ...box, y: box.y + box.height * 0.39, height: box.height * 0.22 });

const dot =
  (share) =>
  ({ x, y, width, height }) => {
    const r = (Math.min(width, height) * share) / 2;
    const half = (across) => `a${r} ${r} 0 0 0 ${across} 0`;
    return `M${x + width / 2 - r} ${y + height / 2}${half(2 * r)}${half(-2 * r)}z`;
  };

export const MARKS = {
  fed: { tone: "fed", shape: block },
  late: { tone: "fed", shape: rising },
  early: { tone: "fed", shape: falling },
  fedTwice: { tone: "attention", shape: pair },
  refused: { tone: "error", shape: cross },
  skipped: { tone: "outline", shape: dash },
  missed: { tone: "attention", shape: frame },
  automatic: { tone: "outline", shape: diamond },
  away: { tone: "hairline", shape: block },
  extra: { tone: "accent", shape: dot(0.8) },
  /** A meal that is still due, or that ended before it was set up. */
  open: { tone: "hairline", shape: dot(0.4) },
};

export const APPETITE_LOOKS = {
  all: { icon: "bowl-mix", tone: "fed" },
  some: { icon: "bowl", tone: "attention" },
  refused: { icon: "close", tone: "error" },
};
