import { parseUserAgent } from './parseUserAgent'
import { PRESETS } from './presets'

const BLINK = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/120.0.0.0 Safari/537.36'

describe('parseUserAgent', () => {
  it.each(PRESETS)('parses $name to its own fields', ({ uaString, browser, os, deviceClass, name }) => {
    const { hint, ...fields } = parseUserAgent(uaString)
    expect(fields).toEqual({ browser, os, deviceClass })
    expect(hint?.replace(/ \d+/, '')).toBe(name)
  })

  it.each([
    [`Mozilla/5.0 (Linux; Android 10; K) ${BLINK}`, 'chrome', 'android', 'tablet', 'Chrome 120 on Android'],
    [`Mozilla/5.0 (X11; Linux x86_64) ${BLINK}`, 'chrome', 'other', 'desktop', 'Chrome 120 on Linux'],
    [`Mozilla/5.0 (Windows NT 10.0) ${BLINK} OPR/105.0.0.0`, 'other', 'windows', 'desktop', 'Opera 105 on Windows'],
    [`Mozilla/5.0 (Windows NT 10.0; Xbox; Xbox One) ${BLINK}`, 'chrome', 'other', null, 'Chrome 120 on Xbox'],
    ['ExampleBot/1.0', 'other', 'other', null, null],
    ['', 'other', 'other', null, null],
  ])('parses %j', (uaString, browser, os, deviceClass, hint) => {
    expect(parseUserAgent(uaString)).toEqual({ browser, os, deviceClass, hint })
  })
})
