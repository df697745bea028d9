const MAX_BYTECODE_BYTES = 6_000_000;

/** Node and browsers have these, so the other tests pass, and the type checker lets some of them through. */
const NOT_IN_HERMES = new RegExp(
  [
    /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)\w+/,
    /\.(formatRange|formatToParts|toSorted)\(/,
    /\bnotation: *'compact'/,
    /\b(Buffer|crypto|document|localStorage|sessionStorage)\.\w+/,
    /\b(structuredClone|TextDecoder)\(/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

const COMMENTS = /(^|\s)(\/\*[^]*?\*\/|\/\/.*)/g;

interface Bundle {
  script: string;
  bytecodeBytes: number;
  /** Metro's source map has one for each module. */
  sections: { map: { sources: string[]; sourcesContent?: string[] } }[];
}

export function bundleFaults({ script, bytecodeBytes, sections }: Bundle): string[] {
  const faults: string[] = [];
  if (bytecodeBytes > MAX_BYTECODE_BYTES) faults.push(`the bytecode is over ${MAX_BYTECODE_BYTES / 1e6} MB`);
  for (const [route] of script.matchAll(/(?<=["'`\s}])\/local\/[\w-]*/g)) {
    faults.push(`${route} belongs to local mode: load its code with require(), behind __DEV__`);
  }
  for (const { map } of sections) {
    const [source] = map.sources;
    if (source?.includes('node_modules')) continue;
    for (const [feature] of map.sourcesContent?.[0]?.replace(COMMENTS, '').matchAll(NOT_IN_HERMES) ?? []) {
      faults.push(`${source} uses ${feature}, which Hermes lacks on one phone or both`);
    }
  }
  return faults;
}
