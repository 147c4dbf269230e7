export interface JsonLimits {
  readonly depth: number;
  readonly values: number;
}

/**
 * Which limit a JSON text is over, found without parsing it. A limit on bytes is not enough: three
 * bytes, `{},`, take some sixty once parsed, and deep nesting overflows whatever walks the result.
 */
export function exceededJsonLimit(text: string, limits: JsonLimits): keyof JsonLimits | undefined {
  let depth = 0;
  let values = 1;
  let inString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (inString) {
      if (character === '\\') index++;
      else if (character === '"') inString = false;
    } else if (character === '"') {
      inString = true;
    } else if (character === ']' || character === '}') {
      depth--;
    } else if (character === '[' || character === '{' || character === ',') {
      if (character !== ',' && ++depth > limits.depth) return 'depth';
      if (++values > limits.values) return 'values';
    }
  }
  return undefined;
}
