/** Our PDF's fonts draw these scripts. They have Arabic and Hebrew letters too, but those would come out in the wrong order. */
const NOT_DRAWN =
  /[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Armenian}\p{Script=Georgian}\p{Script=Common}\p{Script=Inherited}]|[\u{3000}-\u{33ff}\u{ff00}-\u{10ffff}]/u;
const PLAIN = /^[ -ÿ]*$/;

/** The first character of a text that our PDF of a bill cannot print. */
export function undrawable(text: string): string | undefined {
  return PLAIN.test(text) ? undefined : NOT_DRAWN.exec(text)?.[0];
}
