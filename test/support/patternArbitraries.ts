import fc from 'fast-check'

function chooseToken(tokens: string) {
  return fc.constantFrom(...tokens.split(' '))
}

function joinTokens(unit: fc.Arbitrary<string>, maxLength: number, minLength = 0) {
  return fc.array(unit, { minLength, maxLength, size: 'max' }).map(tokens => tokens.join(''))
}

function concatenateParts(...parts: fc.Arbitrary<string>[]) {
  return fc.tuple(...parts).map(values => values.join(''))
}

/** Yields the empty string `emptyWeight` times as often as a value of `part`. */
function makeOptional(part: fc.Arbitrary<string>, emptyWeight: number) {
  return fc.oneof({ arbitrary: fc.constant(''), weight: emptyWeight }, { arbitrary: part, weight: 1 })
}

const atom = chooseToken(
  String.raw`a a b b A 1 / - \. \? \^ \\ \x61 . \d \D \w \W \s \S [ab] [^a] [^/] [a-z] [\d.] [^\w/] [\]^-] [\x00-\x7f] # [^]`,
)
const quantifier = makeOptional(chooseToken('? ? * * + + *? +? {0} {1} {2} {0,1} {0,2} {1,3} {2,}'), 2)

function createAlternatives(depth: number): fc.Arbitrary<string> {
  const group =
    depth > 0 ? [concatenateParts(chooseToken('( (?:'), createAlternatives(depth - 1), fc.constant(')'))] : []
  const sequence = joinTokens(concatenateParts(fc.oneof(atom, atom, ...group), quantifier), 3, 1)
  return concatenateParts(sequence, makeOptional(concatenateParts(chooseToken('| | | ||'), sequence), 3))
}

/** Syntactically valid regexes over the characters of `regexUrlArbitrary`. */
export const regexArbitrary = concatenateParts(
  makeOptional(chooseToken(String.raw`^ ^.* (^|/) t/ t/ ^https?://x\.test/ ^http://x\.test/`), 1),
  createAlternatives(2),
  makeOptional(chooseToken('$ $ (/|$) (a$)?'), 1),
)

/** Serialized URLs with a short path over a small alphabet, so that generated regexes often match. */
export const regexUrlArbitrary = joinTokens(chooseToken('a a a b b b A 1 1 / - . ? ] ?^ ?\\'), 6).map(
  path => new URL(`http://x.test/${path}`).href,
)

const regexToken = chooseToken(
  String.raw`a b z 0 / . - , ( ( ) ) (?: (?= (?<n> (?i) [ [^ ] ] { } {2} {9} {3,12} {999} | ? * + ^ $ \ \d \w \b \1 \k<n> \c \0 \x \xff \u00e9 \p{L} [:a:] http é #`,
)
const addressToken = fc.oneof(
  { weight: 6, arbitrary: chooseToken('example Site a b test .test .com . / / - _ ü 例え') },
  {
    weight: 3,
    arbitrary: chooseToken('* *. : :80 :443 :3000 @ ? # % %41 .. \\ ^ | " < > [ ] [::1] ::1 127.0.0.1 1 0x xn--'),
  },
  {
    weight: 1,
    arbitrary: fc.constantFrom(...' \n\0\u00a0\u00ad\u200b\u200d\u2014\u3002\uff0f\uff1a\uff0a\ud800ßİא😀'),
  },
)

/** Mostly malformed input for a pattern field, with its match type. */
export const patternInputArbitrary = fc.oneof(
  fc.record({
    matchType: fc.constantFrom('domain', 'prefix'),
    input: concatenateParts(
      fc.constantFrom('', 'http://', 'https://', 'HTTPS://', '*://'),
      joinTokens(addressToken, 8),
    ),
  }),
  fc.record({ matchType: fc.constant('regex'), input: joinTokens(regexToken, 8) }),
  fc.record({
    matchType: fc.constantFrom('domain', 'prefix', 'regex'),
    input: fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
  }),
)
